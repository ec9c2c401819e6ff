import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { createApp } from '@/app/createApp';
import { deviceServices } from '@/services/device';

const apiUrl = z.string().parse(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ ...deviceServices, apiUrl, billing: null }));
