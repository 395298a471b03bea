botanical: Lepidium sativum
family: Brassicaceae
group: herb
life: annual
part: leaf
sun: partial
frost: halfHardy
waterEveryDays: 1
harvest:
  days: 18
  from: sowing
soilPh: [6, 7.2]
depthCm: 0.3
weeks:
  sow: [-4, 8]
autumnWeeks: [-6, -2]
repeatEveryDays: 10
problems: [damping-off, flea-beetles, bolting]
text:
  en:
    name: Garden cress
    synonyms: [Cress, Pepper grass]
    care: Mist it daily and snip with scissors when finger-high. It does not grow back, so keep a new patch coming.
    sowing: Strew thickly on the surface, outdoors or on wet paper on a windowsill.
    soil: Almost none is needed, only something clean that stays damp.
  es:
    name: Mastuerzo
    synonyms: [Berro de jardín]
    care: Pulverízalo a diario y córtalo con tijeras a un dedo de alto. No rebrota, así que ten siempre otra tanda en marcha.
    sowing: Esparce espeso en superficie, fuera o sobre papel mojado en la ventana.
    soil: "Apenas necesita: solo un soporte limpio que siga húmedo."
  fr:
    name: Cresson alénois
    synonyms: [Passerage cultivée]
    care: Brumisez chaque jour et coupez aux ciseaux à hauteur de doigt. Il ne repousse pas, gardez donc un semis d'avance.
    sowing: Semez dru en surface, dehors ou sur du papier mouillé derrière une vitre.
    soil: Presque rien, un simple support propre qui reste humide.
  de:
    name: Gartenkresse
    synonyms: [Kresse]
    care: Täglich besprühen und fingerhoch mit der Schere ernten. Sie wächst nicht nach, also laufend neu säen.
    sowing: Dicht obenauf streuen, im Beet oder auf nassem Papier am Fenster.
    soil: Fast keiner nötig, nur eine saubere Unterlage, die feucht bleibt.
  pt:
    name: Agrião-de-jardim
    synonyms: [Mastruço, Mastruço-ordinário]
    care: Borrife todo dia e corte com tesoura na altura de um dedo. Não rebrota, então mantenha sempre outra leva a caminho.
    sowing: Espalhe denso na superfície, no canteiro ou em papel molhado na janela.
    soil: "Quase nenhum: basta um suporte limpo que fique úmido."
  it:
    name: Crescione inglese
    synonyms: [Crescione dei giardini]
    care: Nebulizza ogni giorno e taglia con le forbici quando è alto un dito. Non ricaccia, quindi tieni pronta una nuova semina.
    sowing: Spargi fitto in superficie, all'aperto o su carta bagnata sul davanzale.
    soil: "Quasi non serve: basta un supporto pulito che resti umido."
  tr:
    name: Tere
    synonyms: [Bahçe teresi]
    care: Her gün su püskürtün ve parmak boyuna gelince makasla kesin. Yeniden sürmez; sırada hep yeni bir ekim olsun.
    sowing: Bahçede ya da pencere önünde ıslak kâğıda, yüzeye sıkça serpin.
    soil: Neredeyse toprak istemez; nemli kalan temiz bir zemin yeter.
  ar:
    name: رشاد
    synonyms: [حب الرشاد, حرف]
    care: يُرش بالماء يوميًا ويُقص حين يبلغ طول الإصبع. لا ينمو بعد القص، فتُجهَّز دفعة جديدة دائمًا.
    sowing: يُنثر كثيفًا على السطح، في الحديقة أو على ورق مبلل عند النافذة.
    soil: لا يكاد يحتاج إلى تربة، بل إلى وسط نظيف يبقى رطبًا.
