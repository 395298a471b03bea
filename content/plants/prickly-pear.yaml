botanical: Opuntia ficus-indica
family: Cactaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 30
soilPh: [6.5, 7.8]
spacingCm: 300
weeks:
  plantOut: [2, 12]
problems: [scale-insects, fruit-flies, soft-rot]
text:
  en:
    name: Prickly pear
    synonyms: [Barbary fig, Cactus pear, Nopal]
    care: Harvest with gloves in the morning dew, when the tiny bristles do not fly. Knock off the first flowers for larger autumn fruit, and clear fallen pads, which root and turn invasive.
    sowing: Let a mature pad heal in shade for a fortnight, bury it halfway and hold back water until it roots.
    soil: Sand, gravel or rock; the pads rot where the ground stays wet.
    toxic: Spines injure the mouths of sheep, goats and cattle, and pads fed without dry forage cause scouring and bloat.
  es:
    name: Nopal
    synonyms: [Chumbera, Tuna, Higo chumbo, Tunera]
    care: Cosecha con guantes y con rocío, cuando las espinillas no vuelan. Quita las primeras flores para tener fruta otoñal más grande y retira las pencas caídas, que arraigan e invaden.
    sowing: Deja cicatrizar una penca madura dos semanas a la sombra, entiérrala hasta la mitad y no riegues hasta que enraíce.
    soil: Arena, grava o roca; las pencas se pudren donde persiste la humedad.
    toxic: Las espinas hieren la boca de ovejas, cabras y vacas, y las pencas sin forraje seco causan diarrea y timpanismo.
  fr:
    name: Figuier de Barbarie
    synonyms: [Oponce, Nopal, Figue de Barbarie]
    care: Récoltez ganté, à la rosée, quand les fins aiguillons ne volent pas. Supprimez les premières fleurs pour de gros fruits d'automne et ramassez les raquettes tombées, vite envahissantes.
    sowing: Laissez cicatriser une raquette quinze jours à l'ombre, enterrez-la à moitié et n'arrosez qu'après l'enracinement.
    soil: Sable, gravier ou rocaille ; les raquettes pourrissent là où l'humidité persiste.
    toxic: Les épines blessent la bouche des moutons, chèvres et bovins, et les raquettes sans fourrage sec causent diarrhée et météorisation.
  de:
    name: Feigenkaktus
    synonyms: [Kaktusfeige, Opuntie]
    care: Mit Handschuhen im Morgentau ernten, wenn die feinen Borsten nicht fliegen. Die erste Blüte für größere Herbstfrüchte abschlagen und herabgefallene Glieder aufsammeln, da sie wurzeln und verwildern.
    sowing: Ein ausgereiftes Glied zwei Wochen im Schatten abtrocknen lassen, halb eingraben und erst nach dem Bewurzeln gießen.
    soil: Sand, Kies oder Fels; auf dauerfeuchtem Grund faulen die Glieder.
    toxic: Dornen verletzen das Maul von Schafen, Ziegen und Rindern, und Kaktusfutter ohne Raufutter verursacht Durchfall und Aufblähen.
  pt:
    name: Figueira-da-índia
    synonyms: [Figo-da-índia, Palma, Palma-forrageira, Tabaibo]
    care: Colha de luvas, com o orvalho, quando os espinhos finos não voam. Derrube as primeiras flores para ter frutos maiores no outono e recolha as raquetes caídas, que enraízam e invadem.
    sowing: Deixe uma raquete madura cicatrizar duas semanas à sombra, enterre-a pela metade e só regue depois de enraizar.
    soil: Areia, cascalho ou pedra; as raquetes apodrecem onde a umidade persiste.
    toxic: Os espinhos ferem a boca de ovinos, caprinos e bovinos, e a palma sem forragem seca causa diarreia e timpanismo.
  it:
    name: Fico d'India
    synonyms: [Ficodindia, Opunzia]
    care: Raccogli con i guanti e con la rugiada, quando le spinette non volano. Pratica la scozzolatura dei primi fiori per avere grossi frutti autunnali e togli le pale cadute, che radicano e invadono.
    sowing: Fai cicatrizzare una pala matura due settimane all'ombra, interrala a metà e non bagnare finché non radica.
    soil: Sabbia, ghiaia o roccia; dove l'umidità persiste le pale marciscono.
    toxic: Le spine feriscono la bocca di pecore, capre e bovini, e le pale senza foraggio secco causano diarrea e meteorismo.
  tr:
    name: Dikenli incir
    synonyms: [Frenk inciri, Hint inciri, Babutsa]
    care: İnce dikenlerin uçuşmadığı sabah çiyinde eldivenle toplayın. İri güz meyvesi için ilk çiçekleri düşürün; köklenip yayılan dökülmüş yaprakları yerde bırakmayın.
    sowing: Olgun bir yaprağı gölgede iki hafta bekletin, yarısına kadar gömün ve köklenene dek su vermeyin.
    soil: Kum, çakıl veya kayalık; sürekli ıslak yerde yaprakları çürür.
    toxic: Dikenler koyun, keçi ve sığırın ağzını yaralar; kuru otsuz verilen yapraklar ishal ve şişme yapar.
  ar:
    name: التين الشوكي
    synonyms: [صبار, صبر, هندي, كرموس النصارى, برشومي]
    care: اقطف بقفازين مع ندى الصباح حين لا يتطاير الشوك الدقيق. أسقط الأزهار الأولى لتنال ثمارًا خريفية أكبر، واجمع الألواح الساقطة لأنها تتجذر وتغزو الأرض.
    sowing: اترك لوحًا ناضجًا يلتئم في الظل أسبوعين، ثم ادفن نصفه ولا تسقه حتى يتجذر.
    soil: رمل أو حصى أو صخر، فالألواح تتعفن حيث يدوم البلل.
    toxic: تجرح الأشواك أفواه الأغنام والماعز والأبقار، وتقديم الألواح بلا علف جاف يسبب الإسهال والنفاخ.
