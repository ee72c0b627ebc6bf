import { addBinScan, addSignature, removeBinScan } from './proof.service';
import { binScanned, binScanRemoved, signatureTaken } from './proof.validation';

export const proofChanges = {
  'bin.scan': { data: binScanned, apply: addBinScan },
  'bin.remove': { data: binScanRemoved, apply: removeBinScan },
  'signature.add': { data: signatureTaken, apply: addSignature },
};
