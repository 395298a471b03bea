botanical: Psidium guajava
family: Myrtaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 8
soilPh: [5.5, 7.5]
spacingCm: 500
weeks:
  plantOut: [3, 12]
problems: [fruit-flies, root-knot-nematodes, anthracnose, rust, mealybugs]
text:
  en:
    name: Guava
    synonyms: [Common guava]
    care: It fruits on new growth, so pruning and then watering lets you time the crop. Bag each fruit while small and green against maggots, and pull up the seedlings that birds spread.
    sowing: Use air layers or leafy cuttings from a good tree, planted at the start of the warm season.
    soil: Anything from sand to clay, even briefly flooded, if free of nematodes.
  es:
    name: Guayabo
    synonyms: [Guayaba]
    care: Fructifica en brotes nuevos, así que podando y regando después eliges la época de cosecha. Embolsa los frutos aún pequeños contra el gusano y arranca las plántulas que siembran los pájaros.
    sowing: Usa acodos aéreos o esquejes con hoja de un buen árbol y planta al comenzar el calor.
    soil: De arena a arcilla, aun con inundaciones breves, si no tiene nematodos.
  fr:
    name: Goyavier
    synonyms: [Goyave]
    care: Il fructifie sur les pousses neuves ; une taille suivie d'arrosages permet donc de programmer la récolte. Ensachez les petits fruits verts contre les asticots et arrachez les semis dus aux oiseaux.
    sowing: Prenez des marcottes aériennes ou des boutures feuillées d'un bon arbre et plantez en début de saison chaude.
    soil: Du sable à l'argile, même brièvement inondé, s'il est exempt de nématodes.
  de:
    name: Guave
    synonyms: [Echte Guave, Guava]
    care: Sie trägt am Neutrieb, sodass sich die Ernte durch Schnitt und anschließendes Wässern steuern lässt. Kleine grüne Früchte gegen Maden eintüten und von Vögeln verschleppte Sämlinge ausreißen.
    sowing: Abgemooste Triebe oder belaubte Stecklinge eines guten Baums zu Beginn der warmen Jahreszeit pflanzen.
    soil: Von Sand bis Ton, auch kurz überflutet, sofern frei von Nematoden.
  pt:
    name: Goiabeira
    synonyms: [Goiaba]
    care: Frutifica nos ramos novos, por isso podar e depois irrigar permite programar a safra. Ensaque os frutos ainda pequenos contra o bicho e arranque as mudinhas semeadas pelos pássaros.
    sowing: Use alporques ou estacas com folhas de uma boa árvore e plante no início da estação quente.
    soil: De areia a argila, mesmo com alagamento breve, se não tiver nematoides.
  it:
    name: Guava
    synonyms: [Guaiava]
    care: Fruttifica sui nuovi germogli, quindi potando e poi irrigando scegli l'epoca di raccolta. Insacchetta i frutticini verdi contro le larve ed estirpa le piantine seminate dagli uccelli.
    sowing: Usa margotte o talee con foglie di un buon albero e pianta all'inizio della stagione calda.
    soil: Dalla sabbia all'argilla, anche allagato per poco, se privo di nematodi.
  tr:
    name: Guava
    synonyms: [Guava ağacı]
    care: Yeni sürgünlerde meyve verdiğinden budayıp ardından sulayarak hasat zamanını ayarlayabilirsiniz. Meyveleri kurtlanmasın diye küçükken torbalayın, kuşların yaydığı fideleri sökün.
    sowing: İyi bir ağaçtan havai daldırma veya yapraklı çelik alın ve sıcak mevsimin başında dikin.
    soil: Nematodsuz olduktan sonra kumdan kile her toprak, kısa taşkın görse de olur.
  ar:
    name: الجوافة
    synonyms: [جوافة بلدي]
    care: تثمر على النموات الجديدة، فبالتقليم ثم الري تتحكم في موعد المحصول. كيّس الثمار وهي صغيرة خضراء اتقاءً للدود، واقلع البادرات التي تنشرها الطيور.
    sowing: استعمل تراقيد هوائية أو عقلًا مورقة من شجرة جيدة، واغرسها في بداية الموسم الدافئ.
    soil: من الرمل إلى الطين، ولو غُمرت قليلًا، ما دامت خالية من النيماتودا.
