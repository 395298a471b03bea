botanical: Sinapis alba
family: Brassicaceae
group: greenManure
life: annual
part: leaf
sun: full
frost: halfHardy
harvest: { days: 50, from: sowing }
soilPh: [6.5, 7.5]
depthCm: 1.5
weeks:
  sow: [-3, 14]
autumnWeeks: [-10, -5]
problems: [flea-beetles, clubroot, sawflies, cabbage-caterpillars]
text:
  en:
    name: White mustard
    synonyms: [Yellow mustard]
    care: Chop it at first flower, before the stems turn woody, and bury it at once in damp ground. It shares clubroot with cabbages, so keep it off their plots; for table mustard, let the pods dry.
    sowing: Scatter on stubble or a cleared bed straight after harvest; it is up in days and covers within a month.
    soil: Any that is not sour; it mops up nitrogen left by the last crop.
    toxic: Seeds and podding plants hold mustard oils that inflame the gut of cattle, sheep and horses, and lush leaves can be high in nitrate.
  es:
    name: Mostaza blanca
    synonyms: [Mostaza amarilla, Jenabe]
    care: Pícala con las primeras flores, antes de que se endurezca, y entiérrala enseguida en tierra húmeda. Comparte la hernia con las coles, así que aléjala de sus bancales; para condimento, deja secar las vainas.
    sowing: Espárcela sobre el rastrojo justo tras la cosecha; nace en días y cubre el suelo en un mes.
    soil: Cualquiera que no sea ácido; recoge el nitrógeno que dejó el cultivo anterior.
    toxic: Las semillas y las plantas con vaina inflaman el intestino de vacas, ovejas y caballos, y las hojas tiernas pueden acumular nitratos.
  fr:
    name: Moutarde blanche
    synonyms: [Sénevé blanc]
    care: Broyez-la aux premières fleurs, avant qu'elle ne durcisse, et enfouissez aussitôt en sol humide. Elle est sensible à la hernie comme les choux, écartez-la de leurs planches ; pour le condiment, laissez sécher les siliques.
    sowing: Semez sur chaume ou planche libérée sitôt la récolte faite ; elle lève en quelques jours et couvre en un mois.
    soil: Tout sol non acide ; elle piège l'azote laissé par la culture précédente.
    toxic: Graines et plantes en siliques irritent l'intestin des bovins, moutons et chevaux, et le feuillage luxuriant peut être riche en nitrates.
  de:
    name: Weißer Senf
    synonyms: [Gelbsenf]
    care: Bei Blühbeginn häckseln, bevor die Stängel verholzen, und sofort in feuchten Boden einarbeiten. Wegen der Kohlhernie nicht auf Kohlbeete säen; für Speisesenf die Schoten trocknen lassen.
    sowing: Gleich nach der Ernte auf Stoppel oder geräumte Beete streuen; er keimt in Tagen und deckt binnen eines Monats.
    soil: Jeder nicht saure Boden; er bindet den Reststickstoff der Vorfrucht.
    toxic: Senföle in Samen und schotentragenden Pflanzen entzünden den Darm von Rind, Schaf und Pferd, und üppige Blätter können viel Nitrat enthalten.
  pt:
    name: Mostarda-branca
    synonyms: [Mostarda-amarela]
    care: Triture nas primeiras flores, antes que endureça, e enterre logo em terra úmida. Pega a hérnia das crucíferas como as couves, então evite os canteiros delas; para condimento, deixe as vagens secarem.
    sowing: Espalhe sobre a resteva logo após a colheita; nasce em dias e cobre o chão em um mês.
    soil: Qualquer um que não seja ácido; recolhe o nitrogênio deixado pela cultura anterior.
    toxic: Sementes e plantas com vagem inflamam o intestino de bovinos, ovinos e cavalos, e as folhas viçosas podem acumular nitrato.
  it:
    name: Senape bianca
    synonyms: [Senape gialla]
    care: Trinciarla ai primi fiori, prima che lignifichi, e interrarla subito in terra umida. Condivide l'ernia con i cavoli, quindi va tenuta fuori dalle loro aiuole; per il condimento lasciar seccare le silique.
    sowing: Spargere sulle stoppie subito dopo il raccolto; nasce in pochi giorni e copre in un mese.
    soil: Qualsiasi purché non acido; cattura l'azoto lasciato dalla coltura precedente.
    toxic: Semi e piante con silique infiammano l'intestino di bovini, pecore e cavalli, e le foglie rigogliose possono essere ricche di nitrati.
  tr:
    name: Ak hardal
    synonyms: [Beyaz hardal, Sarı hardal]
    care: İlk çiçekte, saplar odunlaşmadan parçalayıp hemen nemli toprağa gömün. Kök uru hastalığı ortak olduğundan lahana yerlerine ekmeyin; sofralık hardal için kapsülleri kurumaya bırakın.
    sowing: Hasadın hemen ardından anıza serpin; birkaç günde çıkar, bir ayda toprağı örter.
    soil: Asitli olmayan her toprakta olur; önceki üründen kalan azotu toplar.
    toxic: Tohum ve kapsüllü bitkideki hardal yağları sığır, koyun ve atta bağırsak yangısı yapar; gür yapraklarda nitrat yüksek olabilir.
  ar:
    name: خردل أبيض
    synonyms: [خردل أصفر]
    care: افرمه مع أول زهرة قبل أن تتخشب سيقانه، وادفنه فورًا في أرض رطبة. يشارك الملفوف مرض تدرن الجذور فأبعده عن أحواضه، وللتوابل اترك قرونه تجف.
    sowing: انثره على بقايا المحصول عقب الحصاد مباشرة، فينبت في أيام ويغطي الأرض خلال شهر.
    soil: أي تربة غير حامضية، وهو يلتقط الآزوت المتبقي من المحصول السابق.
    toxic: زيوت الخردل في البذور والنباتات المثمرة تلهب أمعاء الأبقار والأغنام والخيل، وقد ترتفع النترات في أوراقه الغضة.
