// What headers say in the eight languages, and in farmOS, Farmbrite, Kintraks, Synel and HI-Tier.
import type { Role } from './roles';
import { WITHHELD } from './value-words';
import { phraseSet } from './vocabulary';

export interface HeaderWords {
  sure: Set<string>;
  /** These have other meanings too, so the cells below must agree. */
  likely: Set<string>;
}

const words = (sure: string, likely = ''): HeaderWords => ({
  sure: phraseSet(sure),
  likely: phraseSet(likely),
});

const ANIMAL = `animal,animals,livestock,Tier,Tiere,animale,capo,hayvan,حيوان`;
const PLANT = `plant,plants,crop,crops,vegetable,vegetables,veg,fruit,herb,tree,planta,cultivo,hortaliza,
  verdura,plante,culture,légume,Pflanze,Kultur,Gemüse,Frucht,cultura,hortaliça,pianta,coltura,ortaggio,
  bitki,sebze,mahsul,نبات,نبتة,محصول`;
const NAME = `name,nombre,nom,nome,ad,adı,isim,ismi,اسم`;
const NUMBER = `id,no,nr,n,num,number,número,Nummer,numara,numarası,code,código,codice,رقم`;
const DATE = `date,fecha,Datum,data,tarih,tarihi,تاريخ`;
const YEAR = `year,año,année,Jahr,ano,anno,yıl,yılı,سنة`;
const TAG = `tag,ear tag,eartag,crotal,arete,caravana,boucle,Ohrmarke,brinco,marca,matricola,küpe,وسم`;
const PRODUCT = `product,item,producto,produit,Produkt,Erzeugnis,produto,prodotto,ürün,منتج`;
const TYPE = `type,kind,category,tipo,Typ,Art,Kategorie,tür,türü,tip,نوع`;

export const subjectWords = phraseSet(`${ANIMAL},${PLANT}`);
export const nameWords = phraseSet(NAME);
export const numberWords = phraseSet(`${NUMBER},${TAG},ear`);
export const dateWords = phraseSet(`${DATE},${YEAR},on,am`);

export const headerWords: Partial<Record<Role, HeaderWords>> = {
  name: words(
    `${NAME},common name,Tiername,Pflanzenname,Rufname,NOBOVI`,
    `${ANIMAL},${PLANT},nickname,barn name,registered name,apodo,surnom,Spitzname,Bezeichnung,apelido,what`,
  ),
  tag: words(
    `${TAG},id tag,ear,Ohrmarkennummer,marca auricolare,kulak küpesi,kulak,رقم الأذن,رقم تعريفي,NUNATI,LOM,
    national,nationnal,nacional,Lebensnummer,identification,identificación,identificação,identificativo,
    chapeta,etiqueta`,
    `electronic id,eid,rfid,microchip,chip,tattoo,ring,band,leg band,anilla,bague,registration,reg,NUTRAV,
    travail,trav,Stallnummer,official,herd book`,
  ),
  id: words(`id,uuid,indiv,individual,identifier,identifiant,kimlik,معرف`, NUMBER),
  species: words(
    `species,species_id,plant type,Pflanzenart,animal type,especie,espèce,Tierart,specie,hayvan türü,فصيلة`,
    `${TYPE},${ANIMAL},cins,cinsi`,
  ),
  breed: words('breed,raza,race,Rasse,raça,razza,ırk,ırkı,سلالة,TYRASU', 'cins,cinsi,variety'),
  sex: words(
    'sex,gender,sexo,género,sexe,Geschlecht,sesso,cinsiyet,cinsiyeti,جنس,SEXBOV,GESCHL_R,GESCHL,m f',
  ),
  birthDate: words(
    `birth,born,dob,d o b,birthdate,birthday,hatched,hatch,nacimiento,nacido,nac,naissance,né,née,né e,
    Geburt,Geburtsdatum,Geburtstag,Geburtsjahr,geboren,geb,nascimento,nasc,nascita,nato,doğum,ميلاد,ولادة,
    DANAIS,GEB_DATR,yob`,
  ),
  mother: words(
    'mother,dam,mom,mum,motherid,damid,madre,mère,Mutter,Muttertier,mãe,anne,ana,annesi,أم,LOM_MUT,NUMERE',
  ),
  father: words(
    'father,sire,dad,fatherid,sireid,padre,père,Vater,Vatertier,pai,baba,babası,أب,LOM_VAT,NUPERE',
  ),
  parents: words('parents,parent,padres,Eltern,pais,genitori,ebeveynler,أبوان,والدان'),
  status: words(
    `status,health status,estado,statut,Zustand,situação,stato,durum,durumu,حالة,CAUSSO,exit reason,
    reason for leaving,disposal reason,causa baja,motivo baja,cause sortie,motif sortie,Abgangsgrund,
    Abgangsursache,Abgangsart,causa saída,motivo saída,causa uscita,motivo uscita,çıkış nedeni,
    çıkış sebebi,سبب الخروج`,
    'health,state,condition,salud,état,santé,Gesundheit,saúde,salute,sağlık',
  ),
  leftOn: words(
    `left,off,disposal,sold,sale,exit,departure,baja,salida,venta,sortie,vente,Abgang,Abgangsdatum,Verkaufsdatum,saída,
    venda,uscita,vendita,çıkış,satış,خروج,بيع,DATESO`,
  ),
  diedOn: words(
    'death,died,dod,deceased,muerte,décès,mort,Todesdatum,gestorben,morte,óbito,ölüm,نفوق,وفاة',
  ),
  group: words(
    'group,herd,grupo,rebaño,groupe,troupeau,Gruppe,Herde,rebanho,gruppo,gregge,grup,sürü,مجموعة,قطيع',
    'flock,pen,mob,lot,lote',
  ),
  isFlock: words('is flock'),
  head: words(
    '',
    `head,head count,count,quantity,qty,number of birds,cabezas,cantidad,effectif,quantité,Anzahl,Stückzahl,
    cabeças,quantidade,capi,quantità,adet,عدد`,
  ),
  note: words(
    `note,notes,comment,comments,remark,remarks,nota,notas,observaciones,comentario,comentarios,remarque,
    remarques,commentaire,commentaires,observations,Notiz,Notizen,Bemerkung,Bemerkungen,Anmerkung,
    Anmerkungen,Kommentar,observação,observações,obs,osservazioni,commenti,not,notlar,açıklama,ملاحظة,ملاحظات`,
    'description,descripción,Beschreibung,descrição,descrizione,memo,details,وصف',
  ),
  variety: words('variety,cultivar,variedad,variété,Sorte,variedade,varietà,çeşit,çeşidi,صنف'),
  location: words(
    `location,locations,bed,plot,field,ubicación,bancal,parcela,emplacement,planche,parcelle,Standort,Beet,
    Ort,local,localização,canteiro,posizione,aiuola,konum,yer,tarh,parsel,موقع,مكان,حوض`,
    'area,zone,row,where,place,garden,lugar,zona,lieu,Feld,campo,luogo,tarla,حقل',
  ),
  plantedOn: words(
    `planted,planting,plant date,sown,sowed,sow,sowing,seeded,seeding,siembra,plantación,plantado,sembrado,
    semis,plantation,planté,semé,Aussaat,Aussaatdatum,Pflanzdatum,Pflanzung,gepflanzt,gesät,plantio,
    sementeira,semeadura,plantação,semina,piantagione,impianto,piantato,ekim,dikim,زراعة,غرس`,
    `${DATE},transplanted,transplant,started,start,trasplante,repiquage,trapianto`,
  ),
  harvestOn: words(
    `harvest,expected harvest,estimated harvest,cosecha,cosecha prevista,récolte,récolte prévue,Ernte,
    Erntedatum,Erntetermin,erwartete Ernte,colheita,colheita prevista,raccolta,raccolto,raccolta prevista,
    hasat,beklenen hasat,حصاد,حصاد متوقع`,
  ),
  daysToHarvest: words(
    `days to harvest,days to maturity,days to mature,expected days to mature,dtm,maturity,días a cosecha,
    días hasta cosecha,jours avant récolte,Tage bis Ernte,Tage bis zur Ernte,Kulturdauer,dias até colheita,
    giorni alla raccolta,hasat süresi,أيام حتى الحصاد`,
  ),
  waterEveryDays: words(
    `water every days,water every,watering,watering interval,watering interval days,watering days,riego,
    intervalo riego,arrosage,intervalle arrosage,Gießen,Gießintervall,rega,intervalo rega,irrigazione,
    annaffiatura,sulama,sulama aralığı,ري,فترة الري`,
  ),
  winterWaterEveryDays: words('winter water every days'),
  soilType: words(
    `soil,soil type,suelo,tipo suelo,sol,type sol,Boden,Bodenart,solo,tipo solo,terreno,tipo terreno,toprak,
    toprak türü,تربة,نوع التربة`,
  ),
  soilPhTarget: words('ph,soil ph,target ph,soil ph target,ph objetivo,ph cible,Ziel pH,pH Wert'),
  soilNotes: words('soil notes'),
  archivedOn: words('archived'),
  date: words(
    `${DATE},timestamp,datetime,Erntedatum`,
    'day,when,día,jour,Tag,dia,giorno,gün,يوم,time',
  ),
  unit: words(
    `unit,units,uom,quantity units,quantity unit,unit measure,unidad,unidades,unité,Einheit,unidade,unità,
    unità misura,birim,birimi,وحدة`,
    'measure,medida,um',
  ),
  type: words(
    '',
    `${TYPE},${PRODUCT},production,producción,Produktion,produção,produzione,üretim,إنتاج`,
  ),
  source: words(
    `source,assets,asset,${ANIMAL},${PLANT},origen,fuente,provenance,Quelle,Herkunft,origem,fonte,kaynak,مصدر`,
    `${NAME},${PRODUCT},flock,group,herd,coop,grupo,groupe,lot,Gruppe,Herde,gruppo,sürü,قطيع,what`,
  ),
  milking: words(
    '',
    'milking,session,shift,time,ordeño,turno,traite,Melkzeit,ordenha,mungitura,sağım,حلبة',
  ),
  withheld: words(WITHHELD),
  year: words(YEAR),
  month: words('month,mes,mois,Monat,mese,ay,شهر'),
  day: words('', 'day,día,jour,Tag,giorno,gün,يوم'),
};

export const amountWords =
  phraseSet(`quantity,qty,amount,yield,production,collected,count,number,num,volume,
  cantidad,rendimiento,producción,quantité,qté,nombre,nb,rendement,Menge,Anzahl,Ertrag,Erntemenge,
  Milchmenge,quantidade,qtd,qtde,produção,quantità,resa,produzione,numero,miktar,miktarı,verim,verimi,
  sayı,sayısı,üretim,كمية,عدد,إنتاج,recogidos,ramassés,gesammelt,recolhidos,raccolte,toplanan`);

export const weightWords = phraseSet(
  'weight,weights,wt,mass,peso,poids,Gewicht,ağırlık,ağırlığı,وزن',
);

export const runningWords =
  phraseSet(`running,cumulative,cumul,cum,ytd,since,far,acumulado,acumulada,cumulé,
  cumulée,depuis,kumuliert,laufend,laufende,seit,desde,cumulativo,progressivo,kümülatif,birikimli,تراكمي`);

/** Numbers under these are not what was produced. */
export const otherFigureWords =
  phraseSet(`id,%,price,cost,value,income,revenue,sold,sales,broken,cracked,
  feed,fat,protein,scc,temp,temperature,rain,days,age,hens,birds,chickens,cows,goats,animals,plants,layers,
  average,avg,mean,week,lactation,row,bed,size,precio,valor,vendidos,rotos,pienso,grasa,proteína,días,
  gallinas,vacas,promedio,prix,vendus,cassés,aliment,jours,poules,vaches,moyenne,moyen,durée,travail,
  contrôle,Preis,verkauft,kaputt,Futter,Fett,Eiweiß,Tage,Hennen,Hühner,Kühe,Tiere,Durchschnitt,preço,
  quebrados,ração,gordura,galinhas,média,prezzo,vendute,rotte,mangime,grasso,giorni,galline,fiyat,satılan,
  kırık,yem,yağ,ortalama,سعر,مباع,مكسور,علف,دهن,متوسط,eaten,used,consumed,comidos,consumidos,partidos,
  mangés,donnés,gegessen,verschenkt,consumate,yenen`);

/** A date under these is not the day of production. */
export const otherEventWords =
  phraseSet(`birth,born,calving,calved,kidding,lambing,fresh,planted,planting,sown,sowing,expiry,created,
  updated,parto,nacimiento,siembra,vêlage,naissance,semis,Kalbung,Geburt,Aussaat,nascimento,plantio,nascita,
  semina,doğum,buzağılama,ekim,ولادة,ميلاد,زراعة`);

/** Headers that only a cattle register has. */
export const cattleRegisterHeaders = phraseSet('NOBOVI,SEXBOV,NUNATI,LOM,LOM_MUT');
