botanical: Allium cepa var. aggregatum
family: Amaryllidaceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 110
  from: sowing
soilPh: [6, 7]
spacingCm: 15
depthCm: 2.5
weeks:
  sow: [-6, -2]
autumnWeeks: [-4, 0]
problems: [onion-white-rot, downy-mildew, onion-fly, birds]
text:
  en:
    name: Shallot
    synonyms: [Eschalot]
    care: Each set splits into a cluster; scrape soil away from it as it ripens. Keep the soundest small bulbs back for next year.
    sowing: Trim the dry wisp off each set so that birds cannot tug it out.
    soil: Light ground or a ridge, since wet feet rot the cluster.
    toxic: Like onions, the bulbs cause anaemia in cattle, horses, sheep and goats.
  es:
    name: Chalota
    synonyms: [Escalonia, Echalote]
    care: Cada bulbo se divide en un manojo; descálzalo cuando empiece a madurar. Guarda los pequeños más sanos para el año siguiente.
    sowing: Corta la punta seca de cada bulbo para que los pájaros no lo arranquen.
    soil: Tierra ligera o caballón, porque el encharcamiento pudre la mata.
    toxic: Como la cebolla, sus bulbos causan anemia en vacas, caballos, ovejas y cabras.
  fr:
    name: Échalote
    synonyms: []
    care: Chaque bulbe donne une touffe ; déchaussez-la quand elle mûrit. Gardez les petits bulbes les plus sains pour l'an prochain.
    sowing: Coupez la mèche sèche des bulbes afin que les oiseaux ne les tirent pas.
    soil: Terre légère ou billon, car l'eau stagnante pourrit la touffe.
    toxic: Comme l'oignon, ses bulbes provoquent une anémie chez les bovins, chevaux, moutons et chèvres.
  de:
    name: Schalotte
    synonyms: [Edelzwiebel]
    care: Jede Steckzwiebel teilt sich zu einem Horst, der zur Reife freigelegt wird. Die gesündesten kleinen Zwiebeln fürs nächste Jahr aufheben.
    sowing: Die trockene Spitze abschneiden, damit Vögel die Zwiebeln nicht herausziehen.
    soil: Leichter Boden oder ein Damm, denn Nässe lässt den Horst faulen.
    toxic: Wie die Küchenzwiebel verursacht sie Blutarmut bei Rindern, Pferden, Schafen und Ziegen.
  pt:
    name: Chalota
    synonyms: [Echalota]
    care: Cada bulbo se divide numa touceira; afaste a terra dela ao amadurecer. Reserve os pequenos mais sadios para o ano seguinte.
    sowing: Apare a ponta seca dos bulbos para que os pássaros não os puxem.
    soil: Terra leve ou camalhão, pois o encharcamento apodrece a touceira.
    toxic: Como a cebola, seus bulbos causam anemia em bovinos, cavalos, ovelhas e cabras.
  it:
    name: Scalogno
    synonyms: []
    care: Ogni bulbo si divide in un cespo; scalzalo quando matura. Tieni da parte i bulbi piccoli più sani per l'anno dopo.
    sowing: Spunta il ciuffo secco dei bulbi, così gli uccelli non li sfilano.
    soil: Terra leggera o baulata, perché il ristagno fa marcire il cespo.
    toxic: Come la cipolla, i bulbi causano anemia in bovini, cavalli, pecore e capre.
  tr:
    name: Şalot
    synonyms: [Şalot soğanı]
    care: Her baş bir öbeğe bölünür; olgunlaşırken çevresindeki toprağı açın. En sağlam küçük başları gelecek yıl için ayırın.
    sowing: Kuşlar çekip çıkarmasın diye başların kuru ucunu kesin.
    soil: Hafif toprak ya da sırt; durgun su öbeği çürütür.
    toxic: Soğan gibi sığır, at, koyun ve keçilerde kansızlığa yol açar.
  ar:
    name: كراث أندلسي
    synonyms: [شالوت, بصل عسقلاني]
    care: تنقسم كل بصلة إلى عنقود، فيُكشف عنه التراب عند النضج. تُحفظ أسلم الأبصال الصغيرة للعام التالي.
    sowing: يُقص الطرف الجاف من كل بصلة كي لا تنتزعها الطيور.
    soil: أرض خفيفة أو خطوط مرتفعة، فالماء الراكد يعفّن العنقود.
    toxic: تسبب أبصاله، كالبصل، فقر الدم للأبقار والخيول والأغنام والماعز.
