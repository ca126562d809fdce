import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createPhoneServices } from './src/services/device/phoneServices';
import { SolapaApp } from './src/SolapaApp';

declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set: it must be the backend's base URL.");

const services = createPhoneServices(apiUrl.replace(/\/$/, ''));

void preventAutoHideAsync();
registerRootComponent(() => createElement(SolapaApp, { services }));
