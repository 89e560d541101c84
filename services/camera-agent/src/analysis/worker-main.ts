import { createStackAnalyzer } from './stack-analyzer.ts';

export const { analyzeStack, flushDetections } = createStackAnalyzer();
