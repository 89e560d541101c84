import {
  createStackAnalyzer,
  type AnalyzedStack,
  type StackAnalysisTask,
} from './stack-analyzer.ts';

const analyzer = createStackAnalyzer();

export const { flushDetections } = analyzer;

export async function analyzeStack(task: StackAnalysisTask): Promise<AnalyzedStack> {
  const result = await analyzer.analyzeStack(task);
  // Frames live outside the JavaScript heap, so V8 would let several stacks of them accumulate.
  setImmediate(() => globalThis.gc?.());
  return result;
}
