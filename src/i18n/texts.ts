import type { en } from "./locales/en";
import type { app } from "./locales/en/app";
import type { controls } from "./locales/en/controls";
import type { pro } from "./locales/en/pro";
import type { reef } from "./locales/en/reef";
import type { telltales } from "./locales/en/telltales";
import type { tips } from "./locales/en/tips";
import type { trim } from "./locales/en/trim";

type Translated<T> = {
  readonly [K in keyof T as `${K & (string | number)}`]: T[K] extends string
    ? string
    : Translated<T[K]>;
};

type EnglishFiles = {
  app: typeof app;
  controls: typeof controls;
  pro: typeof pro;
  reef: typeof reef;
  telltales: typeof telltales;
  tips: typeof tips;
  trim: typeof trim;
};

/** The shape of one English file, which its translation has to fill exactly. */
export type TextsOf<File extends keyof EnglishFiles> = Translated<EnglishFiles[File]>;

export type Texts = Translated<typeof en>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}
