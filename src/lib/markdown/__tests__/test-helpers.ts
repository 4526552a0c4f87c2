import { analyzeRecordText, type RecordTextAnalysis } from '../analyze-record-text';

export function analyzeBody(body: string): RecordTextAnalysis {
  return analyzeRecordText({ title: '', body, checklistTexts: [] });
}
