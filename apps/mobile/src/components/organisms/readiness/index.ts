export { AtRiskCallout } from './AtRiskCallout';
export { FinishedTestersCallout } from './FinishedTestersCallout';
export { ReadinessCard } from './ReadinessCard';
export { ReadinessSummary } from './ReadinessSummary';
export { TesterRow } from './TesterRow';
export { describeTester, hasDayCome, isWoundUp, testersOf, type Tester } from './testers';
export { ToolTiles } from './ToolTiles';
