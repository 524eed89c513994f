/** Adds the demo users and trips to a running backend that does not have them. */
import { seedDemoData } from '../seed';

void seedDemoData();
