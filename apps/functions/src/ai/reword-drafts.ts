import type { AiService, RewordingRequest } from './ai-service';
import { hasOnlySuppliedNumbers } from './number-guard';

/**
 * Returns the AI service's wording of each draft. An element is null, and the caller uses its
 * draft, when there is no service or answer, or the wording is empty, longer than `maxLength` or
 * contains a number that is in neither that draft nor `context`.
 */
export async function rewordDrafts(
  aiService: AiService | null,
  { maxLength, ...request }: RewordingRequest & { maxLength: number },
): Promise<(string | null)[]> {
  const lines = await aiService?.reword(request);
  if (lines?.length !== request.drafts.length) return request.drafts.map(() => null);

  const contextText = JSON.stringify(request.context ?? {}, null, 1);
  return lines.map((line, index) => {
    const wording = line.replace(/\s+/g, ' ').trim();
    const isAcceptable =
      wording.length > 0 &&
      wording.length <= maxLength &&
      hasOnlySuppliedNumbers(wording, `${request.drafts[index]} ${contextText}`);
    return isAcceptable ? wording : null;
  });
}
