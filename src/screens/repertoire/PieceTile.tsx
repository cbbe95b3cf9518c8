import { IconTile } from "../../components/icons/IconTile";
import type { Piece } from "../../models/piece";
import { getToneForId } from "../../theme/tones";

/** Pieces of one style share a tint. The icon shows whether a score is attached. */
export function PieceTile({ piece, size }: { piece: Piece; size: "portrait" | "large" }) {
  return (
    <IconTile
      size={size}
      icon={piece.pdfRef ? "picture-as-pdf" : "music-note"}
      tone={getToneForId(piece.style.toLowerCase())}
    />
  );
}
