import {requireServerPackagesAndDatabase} from './prerequisites.mjs';

requireServerPackagesAndDatabase();
