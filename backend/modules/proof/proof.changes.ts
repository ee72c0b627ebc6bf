import { addBinScan, addSignature } from './proof.service';
import { binScanned, signatureTaken } from './proof.validation';

export const proofChanges = {
  'bin.scan': { data: binScanned, apply: addBinScan },
  'signature.add': { data: signatureTaken, apply: addSignature },
};
