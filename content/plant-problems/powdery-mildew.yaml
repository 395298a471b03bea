kind: disease
text:
  en:
    name: Powdery mildew
    signs: A floury white coat spreads over leaves and shoots, worst with dry roots and humid nights.
    remedy: Water the roots steadily, thin crowded growth and go easy on nitrogen. If it persists, use an approved bicarbonate or sulphur spray in cool weather.
  es:
    name: Oídio
    signs: Un polvo blanco como harina cubre hojas y brotes, sobre todo con raíces secas y noches húmedas.
    remedy: Riega con regularidad, aclara el follaje y modera el nitrógeno. Si persiste, aplica bicarbonato o azufre autorizados cuando no haga calor.
  fr:
    name: Oïdium
    signs: Un feutrage farineux couvre feuilles et pousses, surtout quand le sol est sec et les nuits humides.
    remedy: Arrosez régulièrement au pied, aérez la végétation et limitez l’azote. S’il persiste, traitez au bicarbonate ou au soufre autorisés, hors chaleur.
  de:
    name: Echter Mehltau
    signs: Ein mehlig weißer Belag überzieht Blätter und Triebe, besonders bei trockenem Boden und feuchten Nächten.
    remedy: Gleichmäßig gießen, auslichten und mit Stickstoff sparen. Notfalls bei kühlem Wetter ein zugelassenes Bikarbonat- oder Schwefelmittel spritzen.
  pt:
    name: Oídio
    signs: Um pó branco como farinha cobre folhas e brotos, pior com raízes secas e noites úmidas.
    remedy: Regue com regularidade, areje a folhagem e modere o nitrogênio. Se persistir, aplique bicarbonato ou enxofre autorizados em tempo fresco.
  it:
    name: Oidio
    signs: Una patina farinosa copre foglie e germogli, specie con radici asciutte e notti umide.
    remedy: Irriga con regolarità, sfoltisci e limita l’azoto. Se persiste, usa bicarbonato o zolfo autorizzati nelle ore fresche.
  tr:
    name: Külleme
    signs: Yaprak ve sürgünleri un gibi beyaz bir tabaka kaplar; kuru kök ve nemli gecelerde artar.
    remedy: Düzenli sulayın, sık dalları seyreltin, azotu kısın. Sürerse serin havada ruhsatlı bikarbonat veya kükürt uygulayın.
  ar:
    name: البياض الدقيقي
    signs: تغطي الأوراق والأفرع طبقة بيضاء كالدقيق، وتشتد مع جفاف الجذور ورطوبة الليل.
    remedy: اسقِ بانتظام وخفّف النمو المتزاحم وقلّل الآزوت. إن استمر فرشّ بيكربونات أو كبريتًا مرخصًا في جو معتدل.
