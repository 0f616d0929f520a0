import { createFunctions } from '@tallypaw/functions/create-functions';
import { initializeApp } from 'firebase-admin/app';

import { createDevDependencies } from './dev-dependencies';

module.exports = createFunctions(createDevDependencies(initializeApp()));
