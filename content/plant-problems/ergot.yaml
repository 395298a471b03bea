kind: disease
text:
  en:
    name: Ergot
    signs: Sticky honeydew at flowering is followed by hard purple-black horns in place of grains, especially in rye.
    remedy: The horns poison people and livestock, so never eat or feed contaminated grain. Sow clean seed, mow grass margins before they flower and follow with a non-cereal.
  es:
    name: Cornezuelo
    signs: Tras una melaza pegajosa en la floración salen cuernos duros y negruzcos en lugar de granos, sobre todo en centeno.
    remedy: Es venenoso para personas y ganado; no consumas ni des grano contaminado. Siembra semilla limpia, siega los márgenes antes de que florezcan y no repitas cereal.
  fr:
    name: Ergot
    signs: Après un miellat collant à la floraison, des cornes dures noir violacé remplacent les grains, surtout sur seigle.
    remedy: Il empoisonne humains et bétail ; ne consommez ni ne distribuez le grain contaminé. Semez propre, fauchez les bordures avant floraison et ne remettez pas de céréale.
  de:
    name: Mutterkorn
    signs: Auf klebrigen Honigtau zur Blüte folgen harte schwarzviolette Hörner statt Körnern, vor allem im Roggen.
    remedy: Es vergiftet Mensch und Vieh, daher belastetes Getreide weder essen noch verfüttern. Reines Saatgut säen, Grasränder vor der Blüte mähen und eine Blattfrucht folgen lassen.
  pt:
    name: Esporão-do-centeio
    signs: Após uma mela pegajosa na floração, chifres duros e roxo-escuros tomam o lugar dos grãos, sobretudo no centeio.
    remedy: É venenoso para pessoas e animais; nunca coma nem forneça grão contaminado. Use semente limpa, roce as bordas antes de florirem e não repita cereal.
  it:
    name: Segale cornuta
    signs: A una melata appiccicosa in fioritura seguono cornetti duri nero-violacei al posto dei chicchi, specie nella segale.
    remedy: Avvelena persone e bestiame; non mangiare né somministrare granella contaminata. Usa seme pulito, falcia i bordi prima della fioritura e non fare seguire cereali.
  tr:
    name: Çavdar mahmuzu
    signs: Çiçekteki yapışkan akıntının ardından, özellikle çavdarda tane yerine sert, morumsu siyah mahmuzlar çıkar.
    remedy: İnsanı ve hayvanı zehirler; bulaşık taneyi yemeyin, yedirmeyin. Temiz tohum ekin, kenar otlarını çiçeklenmeden biçin, ardından tahıl ekmeyin.
  ar:
    name: الإرغوت
    signs: تعقب الندوةَ العسلية وقت الإزهار قرونٌ صلبة سوداء بنفسجية مكان الحبوب، ولا سيما في الجاودار.
    remedy: هي سامة للإنسان والماشية، فلا تأكل الحبوب الملوثة ولا تعلفها. ازرع بذورًا نظيفة وحشّ أعشاب الحواف قبل إزهارها وأتبعها بغير الحبوب.
