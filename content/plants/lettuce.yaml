botanical: Lactuca sativa
family: Asteraceae
group: vegetable
life: annual
part: leaf
sun: partial
frost: halfHardy
waterEveryDays: 2
harvest:
  days: 60
  from: sowing
soilPh: [6, 7]
spacingCm: 25
depthCm: 0.5
weeks:
  startIndoors: [-8, -5]
  plantOut: [-3, 2]
  sow: [-4, 16]
repeatEveryDays: 14
problems: [slugs, aphids, downy-mildew, grey-mould, bolting]
text:
  en:
    name: Lettuce
    synonyms: [Cos, Romaine, Butterhead]
    care: Water in the morning so that the hearts are dry by night. Once the centre starts to rise it turns bitter, so cut at once.
    sowing: The seed goes dormant in hot soil; in summer sow in the evening, in shade.
    soil: Loose and moist, with old compost rather than strong fertiliser.
  es:
    name: Lechuga
    synonyms: [Romana, Cogollo]
    care: Riega por la mañana para que el cogollo llegue seco a la noche. En cuanto el centro se estira amarga, así que corta enseguida.
    sowing: La semilla no nace en suelo caliente; en verano siembra al atardecer y a la sombra.
    soil: Suelto y fresco, con compost maduro mejor que abono fuerte.
  fr:
    name: Laitue
    synonyms: [Salade, Batavia, Romaine]
    care: "Arrosez le matin pour que les cœurs soient secs la nuit. Dès que le centre s'allonge, elle devient amère : coupez sans attendre."
    sowing: La graine dort en sol chaud ; en été, semez le soir et à l'ombre.
    soil: Meuble et frais, au compost mûr plutôt qu'à l'engrais fort.
  de:
    name: Salat
    synonyms: [Kopfsalat, Römersalat, Pflücksalat]
    care: Morgens gießen, damit die Herzen bis zur Nacht abtrocknen. Sobald sich die Mitte streckt, wird er bitter, also gleich schneiden.
    sowing: In warmem Boden keimt er nicht; im Sommer abends und im Schatten säen.
    soil: Locker und feucht, lieber mit reifem Kompost als mit starkem Dünger.
  pt:
    name: Alface
    synonyms: [Alface-romana, Alface-crespa]
    care: Regue de manhã para o miolo estar seco à noite. Quando o centro começa a subir ela amarga, então corte logo.
    sowing: A semente dorme em solo quente; no verão, semeie à tardinha e na sombra.
    soil: Solto e úmido, com composto curtido em vez de adubo forte.
  it:
    name: Lattuga
    synonyms: [Insalata, Romana]
    care: Annaffia al mattino perché il cuore sia asciutto di notte. Appena il centro si allunga diventa amara, quindi taglia subito.
    sowing: Nel terreno caldo il seme non germina; d'estate semina di sera e all'ombra.
    soil: Soffice e fresco, con compost maturo anziché concime forte.
  tr:
    name: Marul
    synonyms: [Kıvırcık, Göbek salata]
    care: Göbekler geceye kuru girsin diye sabah sulayın. Ortası uzamaya başlayınca acılaşır, hemen kesin.
    sowing: Tohum sıcak toprakta çimlenmez; yazın akşamüstü ve gölgeye ekin.
    soil: Gevşek ve nemli; kuvvetli gübre yerine yanmış kompostlu toprak.
  ar:
    name: خس
    synonyms: [خص, شلاضة]
    care: يُروى صباحًا لتجف القلوب قبل الليل. متى بدأ وسطه يستطيل صار مرًا، فيُقطع فورًا.
    sowing: تسكن بذوره في التربة الحارة، فيُبذر صيفًا في المساء وفي الظل.
    soil: تربة مفككة رطبة، بسماد عضوي متحلل بدل السماد القوي.
