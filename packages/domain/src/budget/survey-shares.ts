import { CATEGORY_KEYS, type CategoryKey } from '../documents/category';
import type { AgeBand, HouseholdType } from '../documents/profile';

/**
 * Mean yearly spending in US dollars, in the order of `CATEGORY_KEYS`. Source: U.S. Bureau of Labor
 * Statistics, Consumer Expenditure Surveys 2024, tables 1300, 1400 and 1502.
 * docs/budgets-and-reports.md lists the survey items behind each category.
 */
type SurveyRow = readonly number[];

const ALL_CONSUMER_UNITS: SurveyRow = [
  7744, 3945, 7981, 16891, 4736, 6197, 5393, 2769, 965, 1347, 1569, 4437,
];

const ROWS_BY_AGE_BAND: Record<AgeBand, SurveyRow> = {
  under25: [5030, 3025, 4931, 11866, 2181, 1485, 3731, 1368, 559, 804, 2652, 964],
  '25to34': [7004, 3918, 7536, 18812, 4076, 3825, 5138, 2580, 737, 745, 1418, 2974],
  '35to44': [9137, 5049, 9021, 20495, 5053, 5949, 6534, 3368, 901, 1139, 1445, 3708],
  '45to54': [9455, 5069, 10736, 19539, 5779, 6748, 6506, 3941, 1045, 1782, 3181, 5921],
  '55to64': [7853, 4040, 8741, 16305, 5138, 6711, 5871, 2679, 1130, 1738, 1856, 5094],
  '65plus': [6642, 2689, 6028, 13305, 4480, 7799, 4133, 2097, 1048, 1396, 429, 5012],
};

const ROWS_BY_HOUSEHOLD_TYPE: Record<HouseholdType, SurveyRow> = {
  single: [4346, 2249, 4463, 13385, 2978, 4026, 3204, 1532, 730, 722, 818, 3786],
  couple: [8584, 4469, 8872, 16443, 5177, 8683, 6356, 3462, 1235, 2326, 1288, 5664],
  coupleWithChildren: [11166, 5974, 11578, 22179, 6218, 8090, 7779, 4498, 1080, 1777, 3213, 5173],
  singleParent: [6645, 3529, 6356, 15420, 4439, 3247, 4682, 1536, 664, 819, 1343, 2904],
  other: [9204, 4674, 9495, 18399, 5493, 7131, 6334, 3301, 1067, 1615, 1893, 4718],
};

export interface Demographics {
  ageBand: AgeBand | null;
  householdType: HouseholdType | null;
}

/**
 * Returns each default category's fraction of spending. The survey has no table of age by household,
 * so this averages the fractions of the two groups. An unknown group counts as all consumer units.
 */
export function getSurveyShares({
  ageBand,
  householdType,
}: Demographics): Map<CategoryKey, number> {
  const ageRow = ageBand === null ? ALL_CONSUMER_UNITS : ROWS_BY_AGE_BAND[ageBand];
  const householdRow =
    householdType === null ? ALL_CONSUMER_UNITS : ROWS_BY_HOUSEHOLD_TYPE[householdType];
  return new Map(
    CATEGORY_KEYS.map((key, index) => [
      key,
      (getShare(ageRow, index) + getShare(householdRow, index)) / 2,
    ]),
  );
}

function getShare(row: SurveyRow, index: number): number {
  return (row[index] ?? 0) / row.reduce((sum, amount) => sum + amount, 0);
}
