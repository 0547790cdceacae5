import { z } from 'zod';

/** A form whose rules depend on what is typed in it. Unlike a union, it names each wrong field. */
export const chosenForm = <Typed, Checked>(choose: (typed: Typed) => z.ZodType<Checked>) =>
  z.custom<Typed>().transform((typed, context) => {
    const { data, error } = choose(typed).safeParse(typed);
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message })
    );
    return data ?? z.NEVER;
  });
