import { deployedName, FUNCTIONS_REGION } from '@duocmua/domain/calls';

import { originOf, PROJECT_ID } from './ports';

import type { Ports } from './ports';

/** The settings on which a local stack's app and functions must agree. */
export function sharedSettings(
  ports: Ports,
): Record<'photoBaseUrl' | 'publicBaseUrl' | 'contactEmail', string> {
  return {
    photoBaseUrl: `${originOf(ports.standIns)}/photos`,
    publicBaseUrl: `${originOf(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/${deployedName('pages')}`,
    contactEmail: 'hotro@duocmua.example',
  };
}
