export function SampleDocumentsSection() {
  return null;
}
