export const SAMPLE_NAME = 'sample.csv';

/** After a change here, run tools/scripts/barcode-sheet.ts. The barcodes are in the range for in-house use. */
export const SAMPLE_CSV = `type,reference,sku,location,qty,destination,description,barcode,serial tracked
picking,SAMPLE-PICK,TAPE-48,A2-B1,2,,Packing tape 48 mm,2001000001019,no
picking,SAMPLE-PICK,GLOVE-L,A1-B3,2,,Work gloves size L,2001000001385,no
picking,SAMPLE-PICK,KNIFE-18,A3-B5,1,,Safety knife 18 mm,2001000001750,no
picking,SAMPLE-PICK,WRAP-500,A2-B4,1,,Stretch wrap 500 mm,2001000002122,no
picking,SAMPLE-PICK,LABEL-A6,A1-B1,1,,Shipping labels A6,2001000002498,no
picking,SAMPLE-PICK,TIE-200,A4-B2,12,,Cable ties 200 mm,2001000002863,no
picking,SAMPLE-PICK,MARKER-BK,A3-B2,3,,Black marker,2001000003235,no
picking,SAMPLE-PICK,VEST-XL,A1-B6,1,,High-visibility vest XL,2001000003600,no
picking,SAMPLE-PICK,BOX-M,A4-B6,5,,Medium carton,2001000003976,no
picking,SAMPLE-PICK,STRAP-5M,A2-B7,1,,Ratchet strap 5 m,2001000004348,no
receiving,SAMPLE-RECEIVE,DRILL-18V,DOCK,2,,Cordless drill 18 V,2001000004713,yes
receiving,SAMPLE-RECEIVE,TAPE-48,DOCK,24,,Packing tape 48 mm,2001000001019,no
put away,SAMPLE-PUTAWAY,GLOVE-L,DOCK,6,A1-B3,Work gloves size L,2001000001385,no
put away,SAMPLE-PUTAWAY,TAPE-48,DOCK,24,A2-B1,Packing tape 48 mm,2001000001019,no
count,SAMPLE-COUNT,LABEL-A6,A1-B1,8,,Shipping labels A6,2001000002498,no
count,SAMPLE-COUNT,KNIFE-18,A3-B5,,,Safety knife 18 mm,2001000001750,no
`;
