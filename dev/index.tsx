import '@expo/metro-runtime';
import './browser/preview.css';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
