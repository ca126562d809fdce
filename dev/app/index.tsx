import '@expo/metro-runtime';
import { SolapaApp } from '@solapa/app/src/SolapaApp';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './browserServices';
import './preview.css';

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

// Browser flows share one build between several backends, and name theirs in local storage.
const apiUrl = localStorage.getItem('preview:apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error('EXPO_PUBLIC_API_URL is not set: start the preview with `npm run dev`.');

const services = createBrowserServices(apiUrl);
registerRootComponent(() => <SolapaApp services={services} />);
