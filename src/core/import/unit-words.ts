import type { Unit } from '../units';
import { lexicon, wordsOf } from './vocabulary';

/** A unit as a file gives it: so many of one that the app stores. */
export interface FileUnit {
  unit: Unit;
  factor: number;
}

const others = {
  ml: { unit: 'L', factor: 0.001 },
  cl: { unit: 'L', factor: 0.01 },
  dl: { unit: 'L', factor: 0.1 },
  quart: { unit: 'gal', factor: 1 / 4 },
  cup: { unit: 'gal', factor: 1 / 16 },
  floz: { unit: 'gal', factor: 1 / 128 },
  ukgal: { unit: 'L', factor: 4.54609 },
  pfund: { unit: 'kg', factor: 0.5 },
  tonne: { unit: 'kg', factor: 1000 },
  dozen: { unit: 'count', factor: 12 },
} satisfies Record<string, FileUnit>;

const nameOf = lexicon<Unit | keyof typeof others>({
  L: 'lt,lts,ltr,ltrs,liter,liters,litre,litres,litro,litros,litri,Litern,لتر,لترات,ل',
  gal: 'gals,gallon,gallons,US gal,gal US,US gallons,galón,galones,Gallone,Gallonen,galão,galões,galloni,جالون,غالون',
  kg: `kgs,kilo,kilos,kilogram,kilograms,kilogramme,kilogrammes,kilogramo,kilogramos,Kilogramm,quilo,quilos,
    quilograma,quilogramas,chilo,chili,chilogrammi,كغ,كجم,كغم,كيلو,كيلوغرام,كيلوجرام`,
  g: 'gr,grs,gm,gram,grams,gramme,grammes,gramo,gramos,Gramm,grama,gramas,grammo,grammi,غ,غم,جم,غرام,جرام',
  lb: 'lbs,pound,pounds,libra,libras,livre,livres,libbra,libbre,libre,رطل,باوند',
  oz: 'ozs,ounce,ounces,onza,onzas,once,onces,Unze,Unzen,onça,onças,oncia,ons,أونصة,أوقية',
  count: `ct,each,ea,pc,pcs,piece,pieces,unit,units,item,items,number,egg,eggs,bulb,bulbs,head,heads,ears,
    fruits,ud,uds,unidad,unidades,pieza,piezas,huevos,unité,unités,nombre,œuf,œufs,Stück,Stueck,Stk,St,
    Anzahl,Ei,Eier,Kopf,Köpfe,un,unidade,peças,ovos,pz,pezzo,pezzi,numero,uova,adet,tane,yumurta,عدد,حبة,قطعة,بيضة`,
  bunch: `bunches,bundle,bundles,manojo,manojos,botte,bottes,Bund,Bündel,molho,molhos,maço,maços,mazzo,
    mazzi,demet,bağ,حزمة,ربطة`,
  ml: 'milliliter,milliliters,millilitre,millilitres,mililitros,millilitri,mililitre,مل',
  cl: '',
  dl: '',
  quart: 'quarts,qt,qts',
  cup: 'cups',
  floz: 'fluid ounces',
  ukgal: 'imp gal,imperial gallon,imperial gallons,UK gallons',
  pfund: 'Pfd',
  tonne: 't,tonnes,tonelada,toneladas,Tonnen,tonnellata,tonnellate,طن',
  dozen:
    'dozens,doz,dz,docena,docenas,douzaine,douzaines,Dutzend,dúzia,dúzias,dozzina,dozzine,düzine,دزينة',
});

export function unitOf(text: string): FileUnit | undefined {
  const name = nameOf(text);
  if (!name) return undefined;
  return name in others ? others[name as keyof typeof others] : { unit: name as Unit, factor: 1 };
}

/**
 * The unit that a header names: `Weight (kg)`, `harvest_wt_oz`, `Litres`. A measure comes before a
 * count, as in `Eggs (dozen)`. A single letter counts only at the end: `Poids de l'œuf` has none.
 */
export function unitInHeader(header: string): FileUnit | undefined {
  const words = wordsOf(header.replace(/\/\s*\p{L}+\s*[)\]]?$|\bl['’]/giu, ' '));
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  const bracketed = /[([](\p{L})[)\]]/u.exec(header)?.[1]?.toLowerCase();
  const singles = words.filter(
    (word, index) => word.length > 1 || index === words.length - 1 || word === bracketed,
  );
  const found = [...pairs.filter((it) => /^(fl|imp|uk)/.test(it)), ...singles].flatMap(
    (it) => unitOf(it) ?? [],
  );
  return found.find((it) => it.unit !== 'count' || it.factor !== 1) ?? found[0];
}
