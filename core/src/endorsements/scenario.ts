import type { Fact } from './facts';
import { findMentions, type Mention } from './mentions';
import type { Topic } from './phrases';
import { plainWords } from './shorthand';

/** A scenario being read: its words, and the facts learned from them so far. */
export class Scenario {
  readonly text: string;
  readonly mentions: Mention[];
  readonly facts = new Set<Fact>();

  constructor(typed: string) {
    this.text = plainWords(typed);
    this.mentions = findMentions(this.text);
  }

  /** The mentions of these topics that are not denied. */
  about(...topics: Topic[]): Mention[] {
    return this.mentions.filter(
      ({ topic, stance }) => topics.includes(topic) && stance !== 'denied'
    );
  }

  names(...topics: Topic[]): boolean {
    return this.about(...topics).length > 0;
  }

  takes(stance: Mention['stance'], ...topics: Topic[]): boolean {
    return this.mentions.some(
      (mention) => mention.stance === stance && topics.includes(mention.topic)
    );
  }

  wants(...topics: Topic[]): boolean {
    return this.takes('wanted', ...topics);
  }

  /** Asked for, or said to be missing, and nowhere said to be held. */
  needs(topic: Topic): boolean {
    return this.takes('lacking', topic) || (this.wants(topic) && !this.takes('done', topic));
  }

  says(pattern: RegExp): boolean {
    return pattern.test(this.text);
  }

  /** The clause that holds a mention. */
  clauseOf({ start, end }: Mention): string {
    const opening = /[^,;]*$/.exec(this.text.slice(0, start))?.[0] ?? '';
    return opening + this.text.slice(start, end) + this.text.slice(end).replace(/[,;].*/, '');
  }

  knows(...facts: Fact[]): boolean {
    return facts.some((fact) => this.facts.has(fact));
  }

  learn(fact: Fact, when = true): void {
    if (when) this.facts.add(fact);
  }
}
