import { buildRecurringRule } from '../../../../test/support/build-documents';
import { listUngeneratedDates } from './schedule';

const RULE = buildRecurringRule({ dayOfMonth: 31, startMonth: '2028-01', endMonth: '2028-04' });

describe('listUngeneratedDates', () => {
  it('uses the last day of each shorter month', () => {
    expect(listUngeneratedDates(RULE, '2028-12-01')).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });

  it('leaves out a payment before its due day', () => {
    expect(listUngeneratedDates(RULE, '2028-02-28')).toEqual(['2028-01-31']);
  });

  it('leaves out the months already generated', () => {
    const rule = { ...RULE, lastGeneratedMonth: '2028-03' };
    expect(listUngeneratedDates(rule, '2028-12-01')).toEqual(['2028-04-30']);
  });
});
