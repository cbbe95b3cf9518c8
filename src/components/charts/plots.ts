// Import this module only through loadPlots: it evaluates victory-native.
export { ColumnPlot } from "./ColumnPlot";
export { DonutPlot } from "./DonutPlot";
export { LinePlot } from "./LinePlot";
