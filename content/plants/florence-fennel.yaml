botanical: Foeniculum vulgare var. azoricum
family: Apiaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 90
  from: sowing
soilPh: [6, 7.5]
spacingCm: 25
depthCm: 1
weeks:
  sow: [4, 12]
problems: [bolting, slugs, aphids, white-mould]
text:
  en:
    name: Florence fennel
    synonyms: [Bulb fennel, Finocchio]
    care: Earth up the base once it is egg-sized, for a whiter, sweeter bulb. Cut while it is still round, since a lengthening one is about to flower.
    sowing: It resents root disturbance, so sow in place when the days stop growing longer.
    soil: Warm sandy loam that is never allowed to dry.
  es:
    name: Hinojo
    synonyms: [Hinojo de Florencia]
    care: Aporca la base cuando sea como un huevo para lograr un bulbo más blanco y dulce. Córtalo aún redondo; si se alarga va a florecer.
    sowing: "Sufre si le tocan la raíz: siembra de asiento cuando los días dejen de crecer."
    soil: Franco arenoso y cálido, que nunca llegue a secarse.
  fr:
    name: Fenouil
    synonyms: [Fenouil de Florence, Fenouil bulbeux]
    care: Buttez la base à la taille d'un œuf pour un bulbe plus blanc et plus doux. Coupez-le encore rond ; s'il s'allonge, il va fleurir.
    sowing: "Il craint le repiquage : semez en place quand les jours cessent d'allonger."
    soil: Sablo-limoneux et chaud, sans jamais sécher.
  de:
    name: Knollenfenchel
    synonyms: [Gemüsefenchel, Fenchel]
    care: Eigroße Knollen anhäufeln, dann werden sie weißer und süßer. Schneiden, solange sie rund sind; wer sich streckt, blüht bald.
    sowing: Er verträgt kein Umpflanzen, also direkt säen, wenn die Tage nicht mehr länger werden.
    soil: Warmer sandiger Lehm, der nie austrocknet.
  pt:
    name: Funcho
    synonyms: [Erva-doce-de-cabeça, Funcho-de-florença]
    care: Amontoe terra na base quando tiver o tamanho de um ovo, para um bulbo mais branco e doce. Corte ainda redondo; se alongar, vai florir.
    sowing: "Não gosta de transplante: semeie no lugar quando os dias pararem de crescer."
    soil: Franco-arenoso e quente, sem nunca secar.
  it:
    name: Finocchio
    synonyms: [Finocchio dolce]
    care: Rincalza la base quando è come un uovo, per un grumolo più bianco e dolce. Taglialo ancora tondo; se si allunga sta per fiorire.
    sowing: "Soffre se disturbi le radici: semina a dimora quando le giornate smettono di allungarsi."
    soil: Franco sabbioso e caldo, da non lasciare mai asciugare.
  tr:
    name: Rezene
    synonyms: [Baş rezene, Arapsaçı]
    care: Daha beyaz ve tatlı olması için yumurta iriliğindeyken boğazını doldurun. Yuvarlakken kesin; uzayan baş çiçeğe kalkmak üzeredir.
    sowing: Kökünün oynatılmasını sevmez; günlerin uzaması durunca yerine ekin.
    soil: Hiç kurumaya bırakılmayan, ılık, kumlu tınlı toprak.
  ar:
    name: شمر
    synonyms: [شومر, بسباس]
    care: يُردم التراب حول قاعدته حين تبلغ حجم البيضة لتصير أبيض وأحلى. تُقطع وهي مستديرة، فاستطالتها تنذر بالإزهار.
    sowing: لا يحتمل تحريك جذوره، فيُبذر في مكانه حين يكف النهار عن الطول.
    soil: تربة طميية رملية دافئة لا تُترك لتجف.
