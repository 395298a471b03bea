botanical: Ribes nigrum
family: Grossulariaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 5
soilPh: [6.2, 7.2]
spacingCm: 150
weeks:
  plantOut: [-8, -2]
autumnWeeks: [-2, 6]
problems: [powdery-mildew, aphids, rust, leaf-spot, birds]
text:
  en:
    name: Blackcurrant
    synonyms: [Black currant, Cassis]
    care: The best fruit comes on young wood, so cut a third of the oldest stems to the base every year. Pick off round, swollen buds in winter, as they harbour gall mites.
    sowing: Plant deeper than it grew in the nursery and cut all stems low, to force strong shoots from below ground.
    soil: Heavy, moist and generously manured; it is the hungriest of the currants.
  es:
    name: Grosellero negro
    synonyms: [Grosella negra, Casis]
    care: La mejor fruta sale en madera joven, así que corta cada año desde la base un tercio de las ramas viejas. Retira en invierno las yemas redondas e hinchadas, que albergan ácaros.
    sowing: Planta más hondo que en el vivero y corta bajo todos los tallos para forzar brotes vigorosos desde el suelo.
    soil: Fuerte, húmedo y bien estercolado; es el más voraz de los groselleros.
  fr:
    name: Cassissier
    synonyms: [Cassis, Groseillier noir]
    care: Les meilleurs fruits viennent sur le jeune bois ; rabattez chaque année un tiers des vieilles tiges. Retirez en hiver les bourgeons ronds et gonflés, qui abritent des acariens.
    sowing: Plantez plus profond qu'en pépinière et recépez toutes les tiges pour susciter de fortes pousses depuis la souche.
    soil: Lourd, humide et bien fumé ; c'est le plus gourmand des groseilliers.
  de:
    name: Schwarze Johannisbeere
    synonyms: [Cassis, Schwarze Ribisel]
    care: Am jungen Holz wachsen die besten Beeren, daher jährlich ein Drittel der ältesten Triebe bodennah entfernen. Runde, geschwollene Knospen im Winter ausbrechen, denn darin sitzen Gallmilben.
    sowing: Tiefer als in der Baumschule setzen und alle Triebe kurz schneiden, damit kräftige Bodentriebe entstehen.
    soil: Schwer, feucht und gut mit Mist versorgt; sie ist die hungrigste Johannisbeere.
  pt:
    name: Groselheira-preta
    synonyms: [Groselha-preta, Cassis, Groselha-negra, Groselha negra]
    care: A melhor fruta vem em madeira nova, então corte todo ano, pela base, um terço das hastes velhas. Retire no inverno as gemas redondas e inchadas, que abrigam ácaros.
    sowing: Plante mais fundo que no viveiro e corte baixo todas as hastes, para forçar brotos fortes desde o chão.
    soil: Pesado, úmido e bem estercado; é a mais exigente das groselheiras.
  it:
    name: Ribes nero
    synonyms: [Cassis]
    care: I frutti migliori nascono sul legno giovane, perciò taglia ogni anno alla base un terzo dei rami vecchi. Togli d'inverno le gemme tonde e gonfie, che ospitano acari.
    sowing: Pianta più a fondo che in vivaio e taglia bassi tutti i fusti, per avere getti vigorosi dal ceppo.
    soil: Pesante, umido e ben letamato; è il più vorace tra i ribes.
  tr:
    name: Siyah frenk üzümü
    synonyms: [Kasis]
    care: En iyi meyve genç dallarda olur; her yıl yaşlı dalların üçte birini dipten kesin. Akar barındıran yuvarlak, şişkin gözleri kışın koparıp atın.
    sowing: Fidanlıktakinden daha derine dikin ve dipten güçlü sürsün diye bütün dalları kısa kesin.
    soil: Ağır, nemli ve bol gübreli toprak; frenk üzümlerinin en oburudur.
  ar:
    name: الكشمش الأسود
    synonyms: [كاسيس, ريباس أسود]
    care: أجود ثماره على الخشب الفتي، فاقطع ثلث السيقان الأقدم من قاعدتها كل عام. انزع شتاءً البراعم المستديرة المنتفخة لأنها تؤوي الحَلَم.
    sowing: اغرسه أعمق مما كان في المشتل وقصّ سيقانه كلها قصيرة ليدفع نموات قوية من تحت الأرض.
    soil: ثقيلة رطبة وافرة السماد البلدي، فهو أشد أنواع الكشمش شراهة.
