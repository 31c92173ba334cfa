import type { ReactElement } from "react";

import { useReefThresholdsKn } from "@/boats/hooks/useReefThresholdsKn";
import { ManualInputScreen } from "@/wind/components/ManualInputScreen";

export default function ManualInputRoute(): ReactElement {
  return <ManualInputScreen thresholdsKn={useReefThresholdsKn()} />;
}
