botanical: Vaccinium corymbosum
family: Ericaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 3
soilPh: [4.2, 5.2]
spacingCm: 120
weeks:
  plantOut: [-6, 0]
autumnWeeks: [-6, 2]
problems: [birds, iron-chlorosis, grey-mould, fruit-flies, root-rot]
text:
  en:
    name: Blueberry
    synonyms: [Highbush blueberry]
    care: Use rainwater, mulch with pine bark and keep manure and wood ash away. Remove a couple of the oldest stems each winter, and leave berries a week after they turn blue.
    sowing: Plant two varieties together, teasing the root balls open. On limy land grow them in tubs of ericaceous compost.
    soil: Must be strongly acid, spongy with organic matter and evenly damp.
  es:
    name: Arándano
    synonyms: [Arándano azul, Mora azul]
    care: Riega con agua de lluvia, acolcha con corteza de pino y evita estiércol y ceniza. Quita un par de ramas viejas cada invierno y espera una semana desde que el fruto azulea.
    sowing: Planta dos variedades juntas, abriendo el cepellón. En terreno calizo, cultívalas en macetones con sustrato ácido.
    soil: Ha de ser muy ácido, esponjoso, orgánico y de humedad pareja.
  fr:
    name: Myrtillier
    synonyms: [Myrtille arbustive, Bleuet]
    care: Arrosez à l'eau de pluie, paillez d'écorce de pin et bannissez fumier et cendre. Ôtez deux vieilles tiges chaque hiver et attendez une semaine après le bleuissement pour cueillir.
    sowing: Plantez deux variétés ensemble en démêlant les mottes. En pays calcaire, cultivez-les en bacs de terre de bruyère.
    soil: Obligatoirement très acide, spongieux, organique et d'une humidité régulière.
  de:
    name: Heidelbeere
    synonyms: [Kulturheidelbeere, Blaubeere]
    care: Mit Regenwasser gießen, mit Kiefernrinde mulchen und weder Mist noch Holzasche geben. Jeden Winter zwei der ältesten Triebe entfernen und die Beeren nach dem Blauwerden eine Woche hängen lassen.
    sowing: Zwei Sorten zusammen pflanzen und die Ballen aufreißen. Auf Kalkboden in Kübeln mit Moorbeeterde ziehen.
    soil: Unbedingt stark sauer, locker, sehr humusreich und gleichmäßig feucht.
  pt:
    name: Mirtilo
    synonyms: [Mirtileiro, Blueberry]
    care: Regue com água da chuva, cubra com casca de pínus e evite esterco e cinza. Tire duas hastes velhas a cada inverno e espere uma semana depois de o fruto azular.
    sowing: Plante duas variedades juntas, soltando os torrões. Em terreno calcário, cultive em vasos com substrato ácido.
    soil: Tem de ser muito ácido, esponjoso, orgânico e de umidade uniforme.
  it:
    name: Mirtillo
    synonyms: [Mirtillo gigante, Mirtillo americano]
    care: Usa acqua piovana, pacciama con corteccia di pino ed evita letame e cenere. Togli un paio di rami vecchi ogni inverno e aspetta una settimana da quando le bacche diventano blu.
    sowing: Pianta due varietà insieme, aprendo le zolle. Su suolo calcareo coltivale in mastelli con terriccio per acidofile.
    soil: Dev'essere molto acido, spugnoso, organico e di umidità uniforme.
  tr:
    name: Maviyemiş
    synonyms: [Yaban mersini, Likapa]
    care: Yağmur suyuyla sulayın, çam kabuğuyla malçlayın, ahır gübresi ve kül vermeyin. Her kış en yaşlı iki dalı çıkarın, taneleri mavileştikten bir hafta sonra toplayın.
    sowing: Kök yumaklarını açarak iki çeşidi yan yana dikin. Kireçli arazide asitli harç dolu saksılarda yetiştirin.
    soil: Mutlaka çok asitli, süngerimsi, organik maddeli ve dengeli nemli olmalı.
  ar:
    name: التوت الأزرق
    synonyms: [عنبية, بلوبيري]
    care: اسقه بماء المطر وغطِّ تربته بلحاء الصنوبر وأبعد عنه الروث والرماد. أزل ساقين من الأقدم كل شتاء، واترك الثمار أسبوعًا بعد ازرقاقها.
    sowing: اغرس صنفين معًا بعد تفكيك كتلة الجذور. في الأرض الكلسية ازرعه في أصص كبيرة بخلطة حمضية.
    soil: لا بد أن تكون شديدة الحموضة إسفنجية غنية بالعضويات منتظمة الرطوبة.
