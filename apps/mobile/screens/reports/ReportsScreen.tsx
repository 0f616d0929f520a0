import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeSwitch } from '@/components/household/ScopeSwitch';
import { ComparePanel } from '@/components/reports/ComparePanel';
import { MonthReportPanel } from '@/components/reports/MonthReportPanel';
import { YearReportPanel } from '@/components/reports/YearReportPanel';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleBar } from '@/components/ui/TitleBar';
import { REPORT_TABS, useReportsViewModel } from '@/hooks/reports/use-reports-view-model';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { tab, setTab, scope, setScope, selection, refresh, openTips, openExport } =
    useReportsViewModel();
  const actions = (
    <>
      <IconButton icon="tip" label={t('openTips')} onPress={openTips} />
      <IconButton icon="share" label={t('openExport')} onPress={openExport} />
    </>
  );

  return (
    <Screen
      titleBar={<TitleBar title={t('title')} variant="large" actions={actions} />}
      onRefresh={refresh}
    >
      <ScopeSwitch value={scope} onChange={setScope} />
      <SegmentedControl
        label={t('tabs.label')}
        options={REPORT_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'month' && <MonthReportPanel scope={scope} selection={selection} />}
      {tab === 'year' && <YearReportPanel scope={scope} />}
      {tab === 'compare' && <ComparePanel scope={scope} selection={selection} />}
    </Screen>
  );
}
