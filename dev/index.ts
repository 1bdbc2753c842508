import '@expo/metro-runtime';
import './preview/polyfills';

import { isFrameNeeded, mountFrame } from './preview/frame';
import { startApp } from './preview/start-app';

if (isFrameNeeded()) mountFrame();
else void startApp();
