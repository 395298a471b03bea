botanical: Rumex acetosa
family: Polygonaceae
group: herb
life: perennial
part: leaf
sun: partial
frost: hardy
waterEveryDays: 4
harvest:
  days: 60
  from: sowing
soilPh: [5.5, 6.8]
spacingCm: 30
depthCm: 0.5
weeks:
  sow: [-4, 4]
problems: [slugs, leaf-beetles, aphids]
text:
  en:
    name: Sorrel
    synonyms: [Garden sorrel]
    care: Cut out the red flower stems as they rise, to keep tender, lemony leaves coming. Split the clump when its middle grows tired.
    sowing: Give it a corner of its own, since the deep root stays for years.
    soil: Cool and damp; one of the few crops that like it sour.
    toxic: Eaten freely, its oxalates lower blood calcium and harm the kidneys of sheep and horses.
  es:
    name: Acedera
    synonyms: [Vinagrera]
    care: Corta los tallos florales rojizos según salen para seguir teniendo hojas tiernas y ácidas. Divide la mata cuando el centro se agote.
    sowing: Dale un rincón propio, porque su raíz honda dura años.
    soil: Fresco y húmedo; es de los pocos cultivos que lo quieren ácido.
    toxic: Comida sin medida, sus oxalatos bajan el calcio y dañan el riñón de ovejas y caballos.
  fr:
    name: Oseille
    synonyms: []
    care: Supprimez les hampes rouges dès qu'elles montent pour garder des feuilles tendres et acidulées. Divisez la touffe quand son centre s'épuise.
    sowing: Réservez-lui un coin, car sa racine profonde reste des années.
    soil: Frais et humide ; c'est l'un des rares légumes à l'aimer acide.
    toxic: À volonté, ses oxalates font chuter le calcium et abîment les reins des moutons et chevaux.
  de:
    name: Sauerampfer
    synonyms: [Gartenampfer]
    care: Die roten Blütenstiele gleich ausschneiden, damit zarte, säuerliche Blätter nachkommen. Den Stock teilen, wenn die Mitte ermüdet.
    sowing: Eine eigene Ecke wählen, denn die tiefe Wurzel bleibt jahrelang.
    soil: Kühl und feucht; eine der wenigen Kulturen, die es sauer mögen.
    toxic: Reichlich gefressen senken seine Oxalate das Blutkalzium und schädigen die Nieren von Schafen und Pferden.
  pt:
    name: Azedinha
    synonyms: [Azeda]
    care: Corte as hastes florais avermelhadas assim que subirem, para ter sempre folhas tenras e ácidas. Divida a touceira quando o centro cansar.
    sowing: Dê-lhe um canto só dela, pois a raiz funda fica por anos.
    soil: Fresco e úmido; é das poucas culturas que o preferem ácido.
    toxic: À vontade, seus oxalatos baixam o cálcio e lesam os rins de ovelhas e cavalos.
  it:
    name: Acetosa
    synonyms: [Erba brusca]
    care: Elimina gli steli fiorali rossi appena salgono, per avere sempre foglie tenere e acidule. Dividi il cespo quando il centro si esaurisce.
    sowing: Dalle un angolo suo, perché la radice profonda resta per anni.
    soil: Fresco e umido; è tra le poche colture che lo amano acido.
    toxic: Mangiata a volontà, i suoi ossalati abbassano il calcio e danneggiano i reni di pecore e cavalli.
  tr:
    name: Kuzukulağı
    synonyms: [Ekşikulak]
    care: Körpe ve ekşi yaprak sürsün diye kızıl çiçek saplarını çıkar çıkmaz kesin. Ortası yorulunca öbeği bölün.
    sowing: Derin kökü yıllarca kaldığından ona ayrı bir köşe verin.
    soil: Serin ve nemli; asitli toprağı seven az sayıdaki üründen biridir.
    toxic: Çok yenirse oksalatları koyun ve atlarda kan kalsiyumunu düşürür, böbreklere zarar verir.
  ar:
    name: حميض
    synonyms: [حماض]
    care: تُقص الشماريخ الحمراء حال ظهورها لتستمر الأوراق الغضة الحامضة. وتُقسم الجورة حين يضعف وسطها.
    sowing: يُخصص له ركن، فجذره العميق يبقى سنوات.
    soil: تربة باردة رطبة، وهو من المحاصيل القليلة التي تحب الحموضة.
    toxic: الإكثار منه يخفض كالسيوم الدم ويضر بكلى الأغنام والخيول بسبب الأوكسالات.
