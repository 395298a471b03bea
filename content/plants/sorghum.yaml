botanical: Sorghum bicolor
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: tender
harvest: { days: 110, from: sowing }
soilPh: [6.0, 7.5]
spacingCm: 12
depthCm: 2.5
weeks:
  sow: [2, 7]
problems: [birds, stem-borers, aphids, anthracnose, smut]
text:
  en:
    name: Sorghum
    synonyms: [Milo, Jowar, Great millet]
    care: Weed well in the slow first month; after that it waits out droughts that would finish maize. Guard the ripening heads from birds and cut them once the grain is hard.
    sowing: Sow a fortnight after maize, into thoroughly warm and moist ground, as chilled seed rots.
    soil: Anything from sand to cracking clay, including mildly salty or alkaline land.
    toxic: Young growth, regrowth and frosted or droughted plants release cyanide and hold nitrate, killing cattle, sheep and goats quickly; horses should not graze it.
  es:
    name: Sorgo
    synonyms: [Maicillo, Zahína, Milo]
    care: Escarda bien el primer mes, que crece lento; después aguanta sequías que acabarían con el maíz. Protege las panojas de los pájaros y córtalas con el grano duro.
    sowing: Siembra quince días después del maíz, en tierra bien caliente y húmeda, porque con frío la semilla se pudre.
    soil: Desde arena hasta arcilla que se agrieta, incluso algo salino o alcalino.
    toxic: Las plantas jóvenes, rebrotadas, heladas o con sequía liberan cianuro y acumulan nitratos que matan rápido a vacas, ovejas y cabras; los caballos no deben pastarlo.
  fr:
    name: Sorgho
    synonyms: [Gros mil]
    care: Sarclez bien le premier mois, où il traîne ; il endure ensuite des sécheresses fatales au maïs. Protégez les panicules des oiseaux et coupez-les une fois le grain dur.
    sowing: Semez quinze jours après le maïs, en terre bien chaude et humide, car la graine pourrit au froid.
    soil: Du sable à l'argile gonflante, même un peu salé ou alcalin.
    toxic: Jeunes pousses, repousses et plantes gelées ou assoiffées, chargées de cyanure et de nitrates, tuent vite bovins, moutons et chèvres ; n'y mettez pas de chevaux.
  de:
    name: Sorghum
    synonyms: [Sorghumhirse, Mohrenhirse]
    care: Im zögerlichen ersten Monat gründlich hacken; danach übersteht es Dürren, an denen Mais eingeht. Die reifenden Rispen vor Vögeln schützen und bei hartem Korn schneiden.
    sowing: Zwei Wochen nach dem Mais in gut erwärmten, feuchten Boden säen, da kalt liegende Saat fault.
    soil: Alles von Sand bis zu rissigem Ton, auch leicht salzig oder alkalisch.
    toxic: Junge Triebe, Nachwuchs sowie frost- oder dürregeschädigte Pflanzen töten Rinder, Schafe und Ziegen rasch durch Blausäure und Nitrat; Pferde nicht darauf weiden lassen.
  pt:
    name: Sorgo
    synonyms: [Mapira, Massambala, Milho-zaburro]
    care: Capine bem no primeiro mês, quando cresce devagar; depois aguenta secas que acabariam com o milho. Proteja as panículas dos pássaros e corte com o grão duro.
    sowing: Semeie quinze dias depois do milho, em terra bem quente e úmida, pois no frio a semente apodrece.
    soil: De areia a argila que racha, mesmo um pouco salino ou alcalino.
    toxic: Plantas novas, rebrotas e as atingidas por geada ou seca têm cianeto e nitrato que matam depressa bovinos, ovinos e caprinos; cavalos não devem pastá-lo.
  it:
    name: Sorgo
    synonyms: [Saggina, Durra]
    care: Sarchiare bene nel primo mese, quando è lento; poi supera siccità che stroncherebbero il mais. Difendere i panicoli dagli uccelli e tagliarli a granella dura.
    sowing: Seminare quindici giorni dopo il mais, in terra ben calda e umida, perché al freddo il seme marcisce.
    soil: Dalla sabbia all'argilla che crepa, anche un po' salino o alcalino.
    toxic: Piante giovani, ricacci e piante gelate o assetate contengono cianuro e nitrati che uccidono in fretta bovini, pecore e capre; i cavalli non devono pascolarlo.
  tr:
    name: Sorgum
    synonyms: [Koca darı, Ak darı]
    care: Yavaş geçen ilk ayda otunu iyi alın; sonrasında mısırı bitirecek kuraklığa dayanır. Olgunlaşan salkımları kuşlardan koruyun, tane sertleşince kesin.
    sowing: Mısırdan iki hafta sonra, iyice ısınmış tavlı toprağa ekin; üşüyen tohum çürür.
    soil: Kumdan çatlayan kile kadar, hafif tuzlu ya da alkali toprakta da olur.
    toxic: Körpe, yeniden sürmüş, don ya da kurak görmüş bitkiler siyanür ve nitratla sığır, koyun ve keçiyi hızla öldürür; atlar otlatılmamalıdır.
  ar:
    name: ذرة رفيعة
    synonyms: [ذرة بيضاء, سورغم, ذرة عويجة, درع]
    care: عشّبها جيدًا في شهرها الأول البطيء، وبعده تصبر على جفاف يهلك الذرة الصفراء. احم القناديل من الطيور واقطعها حين يصلب الحب.
    sowing: ازرعها بعد الذرة الصفراء بأسبوعين في أرض دافئة رطبة، فالبذور تتعفن في البرد.
    soil: من الرمل إلى الطين المتشقق، حتى القليلة الملوحة أو القلوية.
    toxic: النموات الصغيرة والخلفات وما أصابه صقيع أو عطش تحوي سيانيدًا ونترات تقتل الأبقار والأغنام والماعز سريعًا، ولا يصح أن ترعاها الخيل.
