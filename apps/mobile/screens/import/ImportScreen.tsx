import { useState, type ReactElement } from 'react';

import type { ImportStep, OpenStatement } from '@/hooks/import/import-step';

import { DoneStep } from './DoneStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

/** The steps share one route, so a statement's unmasked cells never enter the navigation state. */
export function ImportScreen(): ReactElement {
  const [step, setStep] = useState<ImportStep>({ name: 'source' });
  const showSource = (): void => setStep({ name: 'source' });
  const showMapping = (statement: OpenStatement): void => setStep({ name: 'mapping', statement });

  switch (step.name) {
    case 'source':
    case 'photos':
      return <SourceStep onOpen={showMapping} onPhotograph={() => setStep({ name: 'photos' })} />;
    case 'mapping':
      return (
        <MappingStep
          statement={step.statement}
          onMapped={(mapped) => setStep({ name: 'preview', ...mapped })}
          onBack={showSource}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          mapped={step}
          onImported={(result) => setStep({ name: 'done', result })}
          onBack={() => showMapping(step.statement)}
        />
      );
    case 'done':
      return <DoneStep result={step.result} onUndone={showSource} />;
  }
}
