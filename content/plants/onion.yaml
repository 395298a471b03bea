botanical: Allium cepa
family: Amaryllidaceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 5
harvest:
  days: 110
  from: transplanting
soilPh: [6, 7]
spacingCm: 10
depthCm: 1.5
weeks:
  startIndoors: [-12, -8]
  plantOut: [-4, 0]
  sow: [-4, 0]
problems: [downy-mildew, onion-white-rot, onion-fly, thrips, bolting]
text:
  en:
    name: Onion
    synonyms: [Bulb onion]
    care: Weed by hand, as the thin leaves shade nothing out. Stop watering when the tops fall over, then dry the bulbs until their necks rustle.
    sowing: Pick a variety suited to your day length; push sets in with their tips just showing.
    soil: Firm and well drained, manured for the crop before.
    toxic: Bulbs and leaves destroy red blood cells in cattle, horses and, less readily, sheep and goats.
  es:
    name: Cebolla
    synonyms: []
    care: Escarda a mano, pues sus hojas finas no ahogan ninguna hierba. Deja de regar cuando se doble el tallo y seca los bulbos hasta que cruja el cuello.
    sowing: Elige una variedad adaptada a tus horas de luz; clava los bulbillos con la punta a la vista.
    soil: Firme y bien drenado, estercolado para el cultivo anterior.
    toxic: Bulbos y hojas destruyen los glóbulos rojos de vacas y caballos y, en menor medida, de ovejas y cabras.
  fr:
    name: Oignon
    synonyms: []
    care: Désherbez à la main, car son feuillage fin n'étouffe rien. Cessez d'arroser quand les fanes se couchent, puis faites sécher jusqu'à ce que le collet bruisse.
    sowing: Choisissez une variété adaptée à la durée du jour ; enfoncez les bulbilles en laissant dépasser la pointe.
    soil: Rassis et drainant, fumé pour la culture précédente.
    toxic: Bulbes et feuilles détruisent les globules rouges des bovins, des chevaux et, moins vite, des moutons et chèvres.
  de:
    name: Zwiebel
    synonyms: [Speisezwiebel, Küchenzwiebel]
    care: Von Hand jäten, denn das schmale Laub unterdrückt kein Unkraut. Nicht mehr gießen, sobald es umknickt, und die Zwiebeln trocknen, bis der Hals raschelt.
    sowing: Eine zur Tageslänge passende Sorte wählen; Steckzwiebeln so setzen, dass die Spitze herausschaut.
    soil: Abgesetzt und durchlässig, Mist nur zur Vorfrucht.
    toxic: Zwiebeln und Laub zerstören die roten Blutkörperchen von Rindern und Pferden, weniger stark von Schafen und Ziegen.
  pt:
    name: Cebola
    synonyms: []
    care: Capine à mão, pois as folhas finas não abafam o mato. Pare de regar quando a rama tombar e cure os bulbos até o pescoço secar.
    sowing: Escolha uma variedade própria para a duração do dia; enterre os bulbinhos deixando a ponta de fora.
    soil: Firme e bem drenado, estercado na cultura anterior.
    toxic: Bulbos e folhas destroem os glóbulos vermelhos de bovinos e cavalos e, em menor grau, de ovelhas e cabras.
  it:
    name: Cipolla
    synonyms: []
    care: Diserba a mano, perché le foglie sottili non soffocano le erbacce. Smetti di irrigare quando si piegano e asciuga i bulbi finché il colletto fruscia.
    sowing: Scegli una varietà adatta alla durata del giorno; interra i bulbilli lasciando fuori la punta.
    soil: Assestato e drenato, letamato per la coltura precedente.
    toxic: Bulbi e foglie distruggono i globuli rossi di bovini e cavalli e, in misura minore, di pecore e capre.
  tr:
    name: Soğan
    synonyms: [Kuru soğan]
    care: İnce yaprakları otu bastıramadığı için otları elle ayıklayın. Saplar yatınca sulamayı kesin ve başları boyunları hışırdayana dek kurutun.
    sowing: Gün uzunluğunuza uygun çeşit seçin; arpacıkları uçları görünecek biçimde dikin.
    soil: Oturmuş, süzek ve önceki üründe gübrelenmiş toprak.
    toxic: Başı ve yaprakları sığır ve atlarda, daha az ölçüde koyun ve keçilerde alyuvarları yıkar.
  ar:
    name: بصل
    synonyms: [بصلة]
    care: تُزال الأعشاب باليد لأن أوراقه الرفيعة لا تظللها. يوقف الري عند رقاد العروش، ثم تُجفف الأبصال حتى تيبس أعناقها.
    sowing: يُختار صنف يناسب طول النهار، وتُغرس البصيلات مع ترك رؤوسها ظاهرة.
    soil: تربة متماسكة جيدة الصرف سُمّدت للمحصول السابق.
    toxic: الأبصال والأوراق تحلل كريات الدم الحمراء لدى الأبقار والخيول، وبدرجة أقل الأغنام والماعز.
