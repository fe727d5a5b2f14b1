export { addPage } from '@/services/documents/addPage';
export { createDocument, loadDocument } from '@/services/documents/documents';
export { getRenderedPage } from '@/services/documents/pageImages';
