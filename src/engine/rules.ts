import type { Situation } from "./situation";

export type Condition = (situation: Situation) => boolean;

/** A setting, and the key of the reason that explains it. */
export type Choice<Setting extends string = string, Why extends string = string> = {
  readonly set: Setting;
  readonly why: Why;
};

export type Rule = Choice & { readonly when: Condition };

export const otherwise: Condition = () => true;

/** The first rule that applies wins. Every table ends with `otherwise`. */
export function firstMatch<R extends Rule>(rules: readonly R[], situation: Situation): R {
  return rules.find((rule) => rule.when(situation)) as R;
}
