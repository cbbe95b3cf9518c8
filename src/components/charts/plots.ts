// Import this module only through loadPlots: it evaluates victory-native.
// Without this import that would wait for the first plot, instead of overlapping its query.
import "victory-native";

export { ColumnPlot } from "./ColumnPlot";
export { DonutPlot } from "./DonutPlot";
export { LinePlot } from "./LinePlot";
