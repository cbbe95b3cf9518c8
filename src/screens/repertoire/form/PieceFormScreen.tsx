import { skipToken } from "@reduxjs/toolkit/query";

import { FormLoader } from "../../../components/layout/FormLoader";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { useGetPieceQuery } from "../../../store/repertoireApi";
import { PieceForm } from "./PieceForm";

export function PieceFormScreen({ route }: ScreenProps<"PieceForm">) {
  const query = useGetPieceQuery(route.params?.pieceId ?? skipToken);
  return <FormLoader query={query}>{(original) => <PieceForm original={original} />}</FormLoader>;
}
