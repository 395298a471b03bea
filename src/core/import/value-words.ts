// What cells say, in English, Spanish, French, German, Portuguese, Italian, Turkish and Arabic.
import type { Species } from '../animals/species';
import type { Sex, Status } from '../records/animal';
import type { soilTypes } from '../records/plant';
import type { ProductionType } from '../records/production';
import { remembered } from '../remembered';
import { keyOf, lexicon, phraseSet, wordsOf } from './vocabulary';

export const speciesOf = lexicon<Species>({
  cattle: `Milchkuh,cow,cows,bull,calf,heifer,steer,ox,bovine,beef,dairy cow,dairy cattle,beef cattle,vaca,vacas,
    vacuno,ganado vacuno,bovino,bovinos,toro,ternero,ternera,novilla,vache,vaches,bovin,bovins,taureau,
    veau,génisse,Rind,Rinder,Kuh,Kühe,Bulle,Stier,Kalb,Färse,gado,boi,touro,bezerro,bezerra,novilha,
    mucca,mucche,vacca,bovini,vitello,manza,sığır,inek,boğa,dana,düve,buzağı,بقر,بقرة,أبقار,ثور,عجل`,
  goat: `goats,Milchziege,caprine,cabra,cabras,caprino,caprinos,chivo,chèvre,chèvres,caprin,caprins,bouc,Ziege,
    Ziegen,Geiß,Ziegenbock,bode,capra,capre,caprini,keçi,teke,oğlak,ماعز,عنزة,معز,تيس`,
  sheep: `ewe,ewes,ram,lamb,ovine,oveja,ovejas,ovino,ovinos,carnero,cordero,mouton,moutons,brebis,ovin,
    ovins,bélier,agneau,agnelle,Schaf,Schafe,Lamm,Widder,ovelha,ovelhas,carneiro,pecora,pecore,ovini,
    agnello,ariete,koyun,koç,kuzu,غنم,أغنام,خروف,نعجة,ضأن,كبش`,
  pig: `pigs,swine,hog,sow,boar,gilt,piglet,porcine,cerdo,cerda,cerdos,porcino,porc,porcs,cochon,porcin,
    truie,verrat,Schwein,Schweine,Sau,Eber,Ferkel,porco,porca,suíno,suínos,maiale,maiali,suini,scrofa,
    domuz,خنزير,خنازير`,
  chicken: `Legehenne,chickens,hen,hens,rooster,cockerel,pullet,chick,layer,broiler,gallina,gallinas,pollo,gallo,
    poule,poules,poulet,coq,Huhn,Hühner,Henne,Hennen,Hahn,galinha,galinhas,frango,galo,galline,polli,
    tavuk,horoz,piliç,دجاج,دجاجة,ديك`,
  duck: 'ducks,drake,pato,pata,patos,canard,canards,cane,Ente,Enten,Erpel,anatra,anatre,ördek,بط,بطة',
  rabbit: `rabbits,conejo,coneja,conejos,lapin,lapine,lapins,Kaninchen,Hase,coelho,coelha,coelhos,
    coniglio,conigli,tavşan,أرنب,أرانب`,
  horse: `horses,mare,stallion,gelding,foal,pony,equine,caballo,caballos,yegua,equino,cheval,chevaux,
    jument,étalon,équin,Pferd,Pferde,Stute,Hengst,Wallach,cavalo,cavalos,égua,cavallo,cavalla,cavalli,
    at,kısrak,aygır,حصان,خيل,خيول,فرس`,
  goose: 'geese,gander,ganso,gansos,oca,oche,oie,oies,Gans,Gänse,kaz,إوز,إوزة',
  turkey: `turkeys,pavo,pava,pavos,dinde,dindes,dindon,Pute,Puten,Truthahn,peru,perus,tacchino,tacchini,
    hindi,ديك رومي,دجاج رومي,رومي`,
  quail: `quails,codorniz,codornices,caille,cailles,Wachtel,Wachteln,codorna,quaglia,quaglie,bıldırcın,
    سمان,سمانى`,
  donkey: 'donkeys,burro,burra,asno,âne,ânes,ânesse,Esel,jumento,asino,asina,asini,eşek,حمار,حمير',
  alpaca: 'alpacas,alpaga,alpagas,Alpaka,Alpakas,ألبكة,ألباكا',
  buffalo: `water buffalo,búfalo,búfala,buffle,bufflonne,Büffel,Wasserbüffel,bufali,manda,جاموس,جاموسة`,
  camel: `camels,dromedary,camello,camella,dromedario,chameau,chamelle,dromadaire,Kamel,Kamele,camelo,
    cammello,deve,جمل,إبل,ناقة,جمال`,
  other: 'otro,otra,autre,andere,Sonstige,Sonstiges,outro,outra,altro,altra,diğer,أخرى,آخر',
});

export const sexOf = lexicon<Sex>({
  female: `f,w,h,d,2,fem,cow,heifer,ewe,doe,doeling,nanny,sow,gilt,hen,pullet,mare,filly,girl,hembra,vaca,
    femelle,vache,génisse,brebis,weiblich,weibl,Kuh,Färse,Henne,Stute,fêmea,femmina,femenino,feminino,
    dişi,inek,düve,أنثى`,
  male: `m,e,1,bull,steer,ram,wether,buck,buckling,billy,boar,barrow,rooster,cock,cockerel,drake,gander,
    stallion,gelding,colt,boy,castrated,macho,toro,masculino,mâle,taureau,bélier,bouc,männlich,männl,
    maennlich,Bulle,Bock,Ochse,Hahn,Hengst,Wallach,maschio,erkek,boğa,koç,ذكر`,
  unknown: `u,0,desconocido,inconnu,unbekannt,desconhecido,sconosciuto,bilinmiyor,غير معروف`,
});

export const statusOf = lexicon<Status>({
  healthy: `active,alive,ok,good,well,present,on farm,lactating,milking,dry,weaning,finishing,for sale,sano,
    sana,activo,activa,vivo,viva,sain,saine,en bonne santé,actif,vivant,présente,gesund,aktiv,lebend,
    saudável,ativo,ativa,in salute,attivo,sağlıklı,aktif,سليم,سليمة,بصحة جيدة,نشط`,
  sick: `ill,quarantined,enfermo,enferma,malade,krank,doente,malato,malata,hasta,مريض,مريضة`,
  injured: `hurt,lame,herido,herida,lesionado,blessé,blessée,verletzt,ferido,ferida,ferito,ferita,yaralı,
    مصاب,مصابة`,
  pregnant: `bred,in calf,in lamb,in kid,preñada,gestante,pleine,gravide,trächtig,tragend,prenha,prenhe,
    grávida,incinta,gebe,حامل,عشار`,
  sold: `archived,gone,vendido,vendida,vendu,vendue,verkauft,venduto,venduta,satıldı,satılmış,مباع,مباعة,
    تم بيعه,sale,venta,vente,Verkauf,venda,vendita,satış,بيع`,
  deceased: `dead,died,culled,butchered,slaughtered,slaughter,death,muerto,muerta,fallecido,fallecida,mort,morte,décédé,
    décédée,abattu,tot,verstorben,gestorben,verendet,geschlachtet,morto,morta,falecido,abatido,deceduto,
    deceduta,macellato,öldü,ölü,ölmüş,kesildi,نافق,نافقة,ميت,متوفى,muerte,murió,matadero,sacrificio,
    sacrificado,sacrificada,décès,abattoir,abattage,abattue,Tod,Verendung,Schlachtung,morreu,óbito,abate,
    abatida,falecida,decesso,macello,macellata,ölüm,kesim,نفوق,وفاة,ذبح`,
});

/** Synel's causes of exit: died or eaten at home, and sold for slaughter, for breeding or on loan. */
export const synelExitOf = lexicon<Status>({ deceased: 'M,C', sold: 'B,E,H' });

export const typeOf = lexicon<ProductionType>({
  eggs: `egg,laid,huevo,huevos,puesta,œuf,œufs,ponte,Ei,Eier,Eieranzahl,Eierzahl,Legeliste,ovo,ovos,
    postura,uovo,uova,yumurta,بيض,بيضة,بيضات`,
  milk: `milking,leche,ordeño,lait,traite,Milch,Milchmenge,Milchleistung,Gemelk,leite,ordenha,latte,
    mungitura,süt,sağım,حليب,لبن`,
  wool: `fleece,fiber,fibre,shearing,lana,vellón,laine,toison,Wolle,Vlies,lã,vello,yün,yapağı,صوف`,
  crop: `crops,harvest,harvests,harvested,picked,produce,vegetable,vegetables,veg,fruit,cosecha,cultivo,
    hortaliza,verdura,récolte,culture,légume,légumes,Ernte,Erntemenge,Erntedatum,Erntegut,Kultur,Gemüse,
    Obst,colheita,cultura,raccolto,raccolta,coltura,ortaggio,hasat,mahsul,sebze,محصول,محاصيل,حصاد`,
});

export const milkingOf = lexicon({
  morning: 'am,a m,mañana,matin,Morgen,morgens,früh,manhã,mattina,mattino,sabah,صباح,صباحا',
  midday: 'noon,lunch,mediodía,midi,Mittag,mittags,meio dia,mezzogiorno,öğle,öğlen,ظهر,ظهرا',
  evening: `pm,p m,afternoon,night,tarde,noche,soir,Abend,abends,noite,sera,pomeriggio,akşam,مساء`,
});

export const soilOf = lexicon<(typeof soilTypes)[number]>({
  sand: 'sandy,arena,arenoso,sable,sableux,sandig,areia,sabbia,sabbioso,kum,kumlu,رملي,رملية',
  loam: 'loamy,franco,limon argileux,terre franche,Lehm,lehmig,medio impasto,tın,tınlı,طميي,طميية',
  clay: 'arcilla,arcilloso,argile,argileux,Ton,tonig,argila,argiloso,argilla,argilloso,kil,killi,طيني,طينية',
  silt: 'silty,limo,limoso,limon,limoneux,Schluff,silte,siltoso,mil,milli,siltli,غريني,غرينية',
  peat: 'peaty,turba,tourbe,tourbeux,Torf,turfa,torba,torboso,خث,خثية',
  chalk: 'chalky,calizo,calcáreo,calcaire,Kalk,calcário,kireç,kireçli,كلسي,كلسية,جيرية',
});

const flagWordOf = lexicon({
  true: 'yes,y,x,1,sí,verdadero,oui,vrai,ja,wahr,sim,verdadeiro,vero,evet,doğru,نعم',
  false: 'no,n,0,falso,non,faux,nein,falsch,não,hayır,yanlış,لا',
});

export const flagOf = (cell: string) => (/^[✓✔☑✅]/.test(cell) ? 'true' : flagWordOf(cell));

export const WITHHELD = `withheld,withhold,dumped,discarded,retenida,retenido,descartada,écarté,jeté,
  gesperrt,verworfen,Sperrmilch,retido,descartado,scartato,trattenuto,döküldü,imha,محجوز`;
const withheldWords = phraseSet(WITHHELD);
export const withheldOf = (cell: string) =>
  withheldWords.has(keyOf(cell)) ? 'true' : flagOf(cell);

export const totalWords =
  phraseSet(`total,totals,subtotal,sum,average,avg,mean,totales,suma,promedio,media,
  totaux,somme,moyenne,Summe,Gesamt,Gesamtsumme,Zwischensumme,insgesamt,Durchschnitt,Mittelwert,totais,
  soma,totale,totali,somma,toplam,toplamı,ortalama,مجموع,إجمالي,متوسط`);

/** Words that stand beside a total word without making it something else: `Grand total`. */
export const totalQualifiers =
  phraseSet(`grand,sub,sous,general,geral,generale,genel,ara,day,daily,week,
  weekly,month,monthly,year,yearly,annual,mensuel,annuel,mensual,anual,كلي,عام,herd,flock,group,farm,for,día,diario,semana,
  semanal,mes,año,rebaño,jour,journalier,journée,semaine,hebdomadaire,mois,année,troupeau,Tag,Woche,Monat,
  Jahr,Herde,mês,mensal,ano,rebanho,giorno,giornaliero,settimana,settimanale,mese,mensile,anno,annuo,
  gün,günlük,haftalık,ay,aylık,yıllık,sürü,يوم,يومي,أسبوع,أسبوعي,شهر,شهري,سنوي,قطيع`);

export const unknownWords =
  phraseSet(`na,n a,n d,nan,null,nil,none,unknown,unk,tbd,desconocido,desconocida,
  ninguno,inconnu,inconnue,aucun,unbekannt,k a,keine,desconhecido,desconhecida,sconosciuto,sconosciuta,
  bilinmiyor,yok,غير معروف,مجهول`);

export const monthNames = [
  'January,enero,janvier,Januar,Jänner,janeiro,gennaio,ocak,يناير,كانون الثاني,جانفي',
  'February,febrero,février,Februar,fevereiro,febbraio,şubat,فبراير,شباط,فيفري',
  'March,marzo,mars,März,Mrz,Maerz,março,mart,مارس,آذار',
  'April,abril,avril,aprile,nisan,أبريل,نيسان,أفريل',
  'May,mayo,mai,maio,maggio,mayıs,مايو,أيار,ماي',
  'June,junio,juin,Juni,junho,giugno,haziran,يونيو,حزيران,جوان',
  'July,julio,juillet,Juli,julho,luglio,temmuz,يوليو,تموز,جويلية,يوليوز',
  'August,agosto,août,ağustos,أغسطس,آب,أوت,غشت',
  'September,septiembre,setiembre,septembre,setembro,settembre,eylül,سبتمبر,أيلول,شتنبر',
  'October,octubre,octobre,Oktober,outubro,ottobre,ekim,أكتوبر,تشرين الأول',
  'November,noviembre,novembre,novembro,kasım,نوفمبر,تشرين الثاني,نونبر',
  'December,diciembre,décembre,Dezember,dezembro,dicembre,aralık,ديسمبر,كانون الأول,دجنبر',
];

/** Also of `Dairy goat` and `Vache laitière`, but not of a guinea pig. */
export const speciesIn = remembered(
  (cell) =>
    speciesOf(
      wordsOf(cell)
        .filter((word) => !purposeWords.has(word))
        .join(' '),
    ) ?? speciesOf(cell),
);

const purposeWords =
  phraseSet(`dairy,meat,laying,milk,wool,lechera,ponedora,laitière,pondeuse,leiteira,poedeira,
  ovaiola,süt,حلوب,بياضة`);

/** Also of `Goat milk` and `Œufs de poule`, but not of milk thistle. */
export const produceIn = remembered(
  (cell) =>
    typeOf(cell) ??
    typeOf(
      wordsOf(cell)
        .filter((word) => !speciesOf(word))
        .join(' '),
    ),
);
