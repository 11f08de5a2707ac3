export { mediaRoutes } from './routes';
export { Fragment as MediaProvider } from 'react';
