import { createCodeSchema } from '../text/invitation-code';

export const SHARE_CODE_LENGTH = 8;

export const shareCodeSchema = createCodeSchema(SHARE_CODE_LENGTH);
