export function SampleScansSection() {
  return null;
}
