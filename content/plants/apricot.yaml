botanical: Prunus armeniaca
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [6.5, 7.5]
spacingCm: 550
weeks:
  plantOut: [-6, -1]
autumnWeeks: [0, 5]
problems: [brown-rot, shot-hole, canker, fruit-flies]
text:
  en:
    name: Apricot
    synonyms: [Apricot tree]
    care: The blossom opens so early that frost takes many crops, so cover small trees on clear nights. Prune sparingly in late summer, as cuts made in wet weather bring gumming and dieback.
    sowing: Plant a dormant budded tree on a slope where cold air drains away, never on the valley floor.
    soil: Deep, fairly dry loam; some lime and stones suit it, wet clay does not.
    toxic: The kernels, especially bitter ones, and wilted leaves yield enough cyanide to kill sheep, goats, cattle and horses.
  es:
    name: Albaricoquero
    synonyms: [Damasco, Chabacano, Albaricoque]
    care: Florece tan pronto que la helada se lleva muchas cosechas; cubre los árboles pequeños en noches rasas. Poda poco y a finales de verano, pues cortar con humedad provoca gomosis.
    sowing: Planta el injerto en reposo en una ladera por donde escurra el aire frío, nunca en el fondo del valle.
    soil: Franco, profundo y más bien seco; admite cal y piedras, no arcilla mojada.
    toxic: Las almendras del hueso, sobre todo las amargas, y las hojas marchitas dan cianuro suficiente para matar ovejas, cabras, vacas y caballos.
  fr:
    name: Abricotier
    synonyms: [Abricot]
    care: Il fleurit si tôt que le gel emporte bien des récoltes ; voilez les petits arbres par nuit claire. Taillez peu, en fin d'été, les coupes par temps humide amenant gommose et dépérissement.
    sowing: Plantez un sujet écussonné au repos, sur un coteau d'où l'air froid s'écoule, jamais en fond de vallée.
    soil: Profond et plutôt sec ; calcaire et cailloux lui conviennent, pas l'argile humide.
    toxic: Les amandes des noyaux, surtout amères, et les feuilles fanées dégagent assez de cyanure pour tuer moutons, chèvres, bovins et chevaux.
  de:
    name: Aprikose
    synonyms: [Marille]
    care: Die frühe Blüte erfriert oft, deshalb kleine Bäume in klaren Nächten abdecken. Sparsam im Spätsommer schneiden, denn Schnitte bei Nässe führen zu Gummifluss und Aststerben.
    sowing: Den ruhenden Jungbaum an einen Hang setzen, wo Kaltluft abfließt, niemals in die Talsohle.
    soil: Tiefer, eher trockener Lehm; Kalk und Steine sind recht, nasser Ton nicht.
    toxic: Die Kerne, besonders bittere, und welkes Laub liefern genug Blausäure, um Schafe, Ziegen, Rinder und Pferde zu töten.
  pt:
    name: Damasqueiro
    synonyms: [Damasco, Alperce, Alperceiro]
    care: Floresce tão cedo que a geada leva muitas safras; cubra as árvores pequenas em noites limpas. Pode pouco, no fim do verão, pois cortes em tempo úmido trazem gomose.
    sowing: Plante a muda dormente numa encosta por onde o ar frio escoe, nunca no fundo do vale.
    soil: Franco, profundo e mais para seco; aceita calcário e pedras, não argila molhada.
    toxic: As amêndoas do caroço, sobretudo as amargas, e as folhas murchas soltam cianeto bastante para matar ovinos, caprinos, bovinos e cavalos.
  it:
    name: Albicocco
    synonyms: [Albicocca]
    care: Fiorisce così presto che il gelo porta via molti raccolti; copri gli alberelli nelle notti serene. Pota poco, a fine estate, perché i tagli con l'umido portano gommosi e seccume.
    sowing: Metti a dimora la pianta a riposo su un pendio dove l'aria fredda scorra via, mai nel fondovalle.
    soil: Profondo e piuttosto asciutto; bene calcare e sassi, male l'argilla bagnata.
    toxic: Le armelline, specie se amare, e le foglie appassite liberano cianuro sufficiente a uccidere pecore, capre, bovini e cavalli.
  tr:
    name: Kayısı
    synonyms: [Zerdali, Mişmiş]
    care: Çok erken çiçek açtığı için ürünü sık sık don vurur; ayaz gecelerde küçük ağaçları örtün. Yaz sonunda az budayın, yağışlı havada kesim zamk akıntısı ve kuruma getirir.
    sowing: Aşılı fidanı uykudayken soğuk havanın akıp gittiği bir yamaca dikin, vadi tabanına asla dikmeyin.
    soil: Derin, kuruca tınlı toprak; kireç ve taş dokunmaz, ıslak kil dokunur.
    toxic: Özellikle acı çekirdekler ve solmuş yapraklar koyun, keçi, sığır ve atı öldürecek kadar siyanür verir.
  ar:
    name: المشمش
    synonyms: [مشماش, نيش]
    care: يزهر مبكرًا فيذهب الصقيع بكثير من مواسمه، لذا غطِّ الأشجار الصغيرة في الليالي الصافية. قلّم قليلًا أواخر الصيف، فالقطع في الجو الرطب يجلب التصمغ وموت الأفرع.
    sowing: اغرس الشتلة الساكنة على منحدر ينساب عنه الهواء البارد، ولا تغرسها في قاع الوادي.
    soil: طميية عميقة تميل إلى الجفاف، يناسبه الكلس والحصى ولا يناسبه الطين المبتل.
    toxic: لب النوى، وخاصة المر، والأوراق الذابلة تطلق سيانيدًا يكفي لقتل الأغنام والماعز والأبقار والخيل.
