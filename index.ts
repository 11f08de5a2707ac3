import { createServices } from '@/app/createServices';
import { registerApp } from '@/app/registerApp';

registerApp(createServices(process.env.EXPO_PUBLIC_API_URL));
