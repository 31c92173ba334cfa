import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAdvice } from "@/advice/hooks/useAdvice";
import { useLimitWords } from "@/advice/hooks/useLimitWords";
import { headsailFor } from "@/engine";
import { AppText } from "@/ui/AppText";
import { Callout } from "@/ui/Callout";
import { Scroller } from "@/ui/Scroller";
import { TitleBar } from "@/ui/TitleBar";

import { AdviceTab } from "./AdviceTab";
import { SituationLine } from "./SituationLine";

export function SafetyScreen(): ReactElement {
  const { t } = useTranslation();
  const { tips, situation } = useAdvice();
  const values = {
    ...useLimitWords(),
    sail: t(`settings.genoa-furl.${headsailFor(situation.reducePct)}`),
  };
  return (
    <AdviceTab>
      <Scroller>
        <TitleBar title={t("tabs.safety")} />
        <SituationLine />
        {tips.map(({ id, urgency, wording }) => (
          <Callout
            key={id}
            tone={urgency === "hint" ? "plain" : "caution"}
            title={t(`tips.${wording}.title`)}
            text={t(`tips.${wording}.text`, values)}
            testID={`tip-${id}`}
          />
        ))}
        <AppText kind="small" color="inkSoft">
          {t("disclaimer.full")}
        </AppText>
      </Scroller>
    </AdviceTab>
  );
}
