botanical: Brassica oleracea var. capitata
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: hardy
waterEveryDays: 3
harvest:
  days: 80
  from: transplanting
soilPh: [6.2, 7.5]
spacingCm: 45
depthCm: 1
weeks:
  startIndoors: [-9, -6]
  plantOut: [-4, 10]
problems: [cabbage-caterpillars, clubroot, cabbage-root-fly, black-rot, aphids]
text:
  en:
    name: Cabbage
    synonyms: [Red cabbage, Savoy, White cabbage]
    care: Net against butterflies and pigeons from the first day. Cut heads once they feel hard, since heavy rain bursts those left standing.
    sowing: Set plants down to their first leaves and tread them in firmly.
    soil: Heavy, well-fed and limed, with a long gap between brassicas.
    toxic: As a main feed it causes bloat, goitre and anaemia in cattle, sheep and goats.
  es:
    name: Repollo
    synonyms: [Col, Lombarda, Col de Milán]
    care: Cubre con malla contra mariposas y palomas desde el primer día. Corta las cabezas en cuanto estén duras, pues un aguacero revienta las que esperan.
    sowing: Entierra las plantas hasta las primeras hojas y aprieta bien con el pie.
    soil: Fuerte, abonado y encalado, con años de descanso entre coles.
    toxic: Como alimento principal causa timpanismo, bocio y anemia en vacas, ovejas y cabras.
  fr:
    name: Chou pommé
    synonyms: [Chou cabus, Chou rouge, Chou de Milan]
    care: Posez un filet contre piérides et pigeons dès le premier jour. Coupez les pommes dès qu'elles sont dures, car une forte pluie les fait éclater.
    sowing: Enterrez les plants jusqu'aux premières feuilles et bornez-les fermement.
    soil: Lourd, bien nourri et chaulé, avec un long délai entre deux choux.
    toxic: En ration principale, il cause météorisation, goitre et anémie chez bovins, moutons et chèvres.
  de:
    name: Kopfkohl
    synonyms: [Weißkohl, Rotkohl, Wirsing, Kraut]
    care: Vom ersten Tag an ein Netz gegen Kohlweißling und Tauben auflegen. Feste Köpfe gleich schneiden, denn Starkregen lässt sie platzen.
    sowing: Bis zu den ersten Blättern pflanzen und gut festtreten.
    soil: Schwer, gut gedüngt und gekalkt, mit langer Kohlpause.
    toxic: Als Hauptfutter verursacht er Blähungen, Kropf und Blutarmut bei Rindern, Schafen und Ziegen.
  pt:
    name: Repolho
    synonyms: [Couve-repolho, Couve-lombarda]
    care: Cubra com tela contra borboletas e pombos desde o primeiro dia. Corte as cabeças assim que firmarem, pois chuva forte racha as que ficam.
    sowing: Enterre as mudas até as primeiras folhas e firme bem com o pé.
    soil: Argiloso, adubado e calcariado, com longo intervalo entre brássicas.
    toxic: Como alimento principal, causa timpanismo, bócio e anemia em bovinos, ovelhas e cabras.
  it:
    name: Cavolo cappuccio
    synonyms: [Verza, Cavolo rosso]
    care: Copri con una rete contro cavolaie e colombi fin dal primo giorno. Taglia le teste appena sono sode, perché un acquazzone le spacca.
    sowing: Interra le piantine fino alle prime foglie e pressale bene col piede.
    soil: Pesante, concimato e calcareo, con una lunga pausa tra i cavoli.
    toxic: Come alimento principale causa meteorismo, gozzo e anemia in bovini, pecore e capre.
  tr:
    name: Lahana
    synonyms: [Beyaz lahana, Kırmızı lahana, Kelem]
    care: İlk günden kelebek ve güvercinlere karşı ağ örtün. Başları sertleşir sertleşmez kesin; sağanak bekleyenleri çatlatır.
    sowing: Fideleri ilk yapraklarına kadar gömün ve ayakla iyice bastırın.
    soil: Ağır, gübreli ve kireçli; lahanagiller arasında uzun ara verilmiş toprak.
    toxic: Ana yem olarak sığır, koyun ve keçilerde şişme, guatr ve kansızlık yapar.
  ar:
    name: ملفوف
    synonyms: [كرنب, لهانة]
    care: يُغطى بشبكة من الفراشات والحمام منذ اليوم الأول. تُقطع الرؤوس حالما تصلب، فالمطر الغزير يشقق ما يُترك منها.
    sowing: تُغرس الشتلات حتى أوراقها الأولى وتُدك التربة حولها جيدًا.
    soil: تربة ثقيلة مسمدة غير حامضية، مع فاصل طويل بين الصليبيات.
    toxic: إذا كان علفًا رئيسيًا سبب النفاخ وتضخم الدرقية وفقر الدم للأبقار والأغنام والماعز.
