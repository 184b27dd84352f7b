import 'expo-router/entry';
import { startWidgets } from './widgets/show';

startWidgets();
