import { exportPreview } from "./exportPreview";
import { servePreview } from "./servePreview";

export default function startPreview() {
  return servePreview(exportPreview({ isMinified: false }));
}
