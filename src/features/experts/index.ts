export { ExpertsPane } from './components/ExpertsPane';
export { offerPhoto } from './services/diagnosedPhotos';
