import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { z } from 'zod';
import { describeIssues, messageOf } from '../errors';

const MAX_LINE_CHARACTERS = 8_000_000;

/**
 * Reads one JSON object a line from standard input and answers one a line, in order. A line that
 * does not fit the schema, or whose answer throws, gets `{"error"}`. Blank lines are passed over.
 */
export async function answerJsonLines<Request>(
  schema: z.ZodType<Request>,
  answer: (request: Request) => unknown
): Promise<void> {
  async function answerLine(line: string): Promise<unknown> {
    if (line.length > MAX_LINE_CHARACTERS) {
      return { error: `A line may hold at most ${MAX_LINE_CHARACTERS} characters.` };
    }
    try {
      const request = schema.safeParse(JSON.parse(line));
      return request.success
        ? await answer(request.data)
        : { error: describeIssues(request.error.issues) };
    } catch (error) {
      return { error: messageOf(error) };
    }
  }

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const text = line.trim();
    if (text === '') continue;
    const reply = `${JSON.stringify(await answerLine(text))}\n`;
    // Answers that are ready together go out in one write.
    if (!process.stdout.writableCorked) {
      process.stdout.cork();
      setImmediate(() => process.stdout.uncork());
    }
    const flushed = process.stdout.write(reply);
    if (!flushed) await once(process.stdout, 'drain');
  }
}
