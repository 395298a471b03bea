scientific: Meleagris gallopavo
temperatureC: [40.4, 42.0]
pubertyMonths: [7, 8]
diseases: [blackhead, avian-influenza, newcastle-disease, coccidiosis, erysipelas]
text:
  en:
    name: Turkey
    synonyms: [Tom, Stag, Poult]
    care: Poults chill easily and must be shown their food and water. Once the head reddens they become hardy, inquisitive birds.
    housing: Keep turkeys off ground used by chickens, which carry blackhead. Provide a roomy dry shed with stout perches, set low for heavy breeds.
    feeding: Poults need a starter much richer in protein than chick feed, and other poultry’s medicated feed can kill. Avoid mouldy groundnuts, rattlepod, milkweed, oleander and yew.
    breeding: Heritage breeds mate naturally, while broad-breasted types need insemination. A cloth saddle saves the hen’s back from the stag’s claws.
    vaccination: Newcastle disease, pox, fowl cholera and haemorrhagic enteritis are the usual candidates. Which are used varies with the country, so consult a poultry vet.
  es:
    name: Pavo
    synonyms: [Guajolote, Chompipe, Pisco, Guanajo]
    care: Los pavipollos se enfrían fácilmente y hay que enseñarles a comer y beber. Cuando enrojece la cabeza se vuelven rústicos y curiosos.
    housing: Aléjalos del terreno de las gallinas, portadoras de histomoniasis. Dales un cobertizo amplio y seco con perchas recias, bajas para razas pesadas.
    feeding: Las crías piden mucha más proteína que los pollitos, y el alimento medicado de otras aves puede matarlos. Evita maní mohoso, crotalaria, algodoncillo, adelfa y tejo.
    breeding: Las razas tradicionales se aparean solas; las de doble pechuga requieren inseminación. Una montura de tela protege el lomo de la pava.
    vaccination: Se suele valorar vacunar de Newcastle, viruela, cólera aviar y enteritis hemorrágica. Cuáles se usan varía con el país; consulta a un veterinario avícola.
  fr:
    name: Dinde
    synonyms: [Dindon, Dindonneau]
    care: Les dindonneaux prennent vite froid et doivent apprendre à manger et à boire. Une fois passée la crise du rouge, ils deviennent rustiques et curieux.
    housing: Évitez les parcours des poules, porteuses de l’histomonose. Offrez un abri vaste et sec aux perchoirs robustes, bas pour les races lourdes.
    feeding: Les jeunes exigent bien plus de protéines que les poussins, et l’aliment médicamenteux d’autres volailles peut les tuer. Évitez arachide moisie, crotalaire, asclépiade, laurier-rose et if.
    breeding: Les races anciennes s’accouplent seules, les souches lourdes demandent l’insémination. Une selle en toile protège le dos de la dinde.
    vaccination: On envisage d’ordinaire Newcastle, variole, choléra aviaire et entérite hémorragique. Le choix varie avec le pays ; consultez un vétérinaire avicole.
  de:
    name: Pute
    synonyms: [Truthahn, Truthuhn, Puter, Trute]
    care: Putenküken unterkühlen leicht und müssen Futter und Wasser gezeigt bekommen. Sobald sich der Kopf rötet, werden sie robust und neugierig.
    housing: Nicht auf Hühnerausläufen halten, denn Hühner übertragen die Schwarzkopfkrankheit. Der Stall muss geräumig und trocken sein, mit kräftigen, für schwere Rassen niedrigen Stangen.
    feeding: Die Küken brauchen viel mehr Eiweiß als Hühnerküken, und Futter mit Kokzidienmitteln für anderes Geflügel kann sie töten. Schimmlige Erdnüsse, Crotalaria, Seidenpflanze, Oleander und Eibe meiden.
    breeding: Alte Rassen paaren sich natürlich, Breitbrustputen müssen besamt werden. Ein Stoffsattel schützt den Rücken der Henne beim Treten.
    vaccination: Infrage kommen Newcastle, mancherorts Pflicht, sowie Pocken, Geflügelcholera und hämorrhagische Enteritis. Die Auswahl richtet sich nach dem Land; einen Geflügeltierarzt hinzuziehen.
  pt:
    name: Peru
    synonyms: [Perua, Peruzinho]
    care: Os filhotes se resfriam fácil e precisam aprender onde comer e beber. Quando a cabeça avermelha, ficam rústicos e curiosos.
    housing: Mantenha-os fora do terreno das galinhas, que são portadoras de histomoníase. Dê um galpão amplo e seco com poleiros fortes, baixos para raças pesadas.
    feeding: Os filhotes exigem bem mais proteína que os pintos, e ração medicada de outras aves pode matá-los. Evite amendoim mofado, crotalária, oficial-de-sala, espirradeira e teixo.
    breeding: Raças tradicionais acasalam sozinhas; as de peito duplo exigem inseminação. Uma sela de pano protege as costas da perua.
    vaccination: Em geral se consideram Newcastle, bouba, cólera aviária e enterite hemorrágica. A escolha varia com o país; consulte um veterinário de aves.
  it:
    name: Tacchino
    synonyms: [Tacchina, Dindo, Pito]
    care: I tacchinotti soffrono il freddo e vanno guidati a cibo e acqua. Superata la crisi del rosso diventano rustici e curiosi.
    housing: Tienili fuori dai terreni dei polli, portatori di istomoniasi. Offri un ricovero ampio e asciutto con posatoi robusti, bassi per le razze pesanti.
    feeding: I piccoli richiedono molte più proteine dei pulcini, e il mangime medicato di altri avicoli può ucciderli. Evita arachidi ammuffite, crotalaria, asclepiade, oleandro e tasso.
    breeding: Le razze tradizionali si accoppiano da sole, quelle a petto largo vanno inseminate. Una sella di tela protegge il dorso della tacchina.
    vaccination: Di norma si valutano Newcastle, vaiolo, colera aviare ed enterite emorragica. La scelta varia col paese; consulta un veterinario avicolo.
  tr:
    name: Hindi
    synonyms: [Culuk, Şimi, İbi]
    care: Palazlar çabuk üşür; yemi ve suyu onlara göstermek gerekir. Başları kızardıktan sonra dayanıklı ve meraklı olurlar.
    housing: Karabaş hastalığını taşıyan tavukların gezdiği yere salmayın. Geniş, kuru bir barınak ve sağlam tünek verin; ağır ırklarda tünek alçak olsun.
    feeding: Palaz, civcivden çok daha proteinli yem ister; başka kanatlıların ilaçlı yemi öldürebilir. Küflü yer fıstığı, krotalarya, ipek otu, zakkum ve porsuktan sakının.
    breeding: Yerli ırklar doğal çiftleşir, geniş göğüslü tipler suni tohumlama ister. Bez bir sırtlık dişiyi erkeğin tırnaklarından korur.
    vaccination: Genellikle yalancı veba, çiçek, kolera ve kanamalı bağırsak yangısı aşıları düşünülür. Seçim ülkeye göre değişir; kanatlı veterinerine başvurun.
  ar:
    name: الديك الرومي
    synonyms: [رومي, حبش, بيبي, داند, علي شيش]
    care: تبرد الصغار بسرعة ويجب إرشادها إلى العلف والماء. وحين يحمرّ الرأس تصبح قوية فضولية.
    housing: أبعده عن أرض الدجاج لأن الدجاج ينقل مرض الرأس الأسود. وفّر حظيرة واسعة جافة بمجاثم متينة، منخفضة للسلالات الثقيلة.
    feeding: تحتاج الصغار بروتينًا أكثر بكثير من الكتاكيت، وقد يقتلها علف الدواجن الأخرى المحتوي على أدوية. تجنّب الفول السوداني المتعفن والكروتالاريا والصقلاب والدفلى والطقسوس.
    breeding: تتزاوج السلالات البلدية طبيعيًا، أما عريضة الصدر فتحتاج تلقيحًا اصطناعيًا. سرج من القماش يقي ظهر الأنثى مخالب الذكر.
    vaccination: اللقاحات المطروحة عادة هي نيوكاسل والجدري والكوليرا والتهاب الأمعاء النزفي. يتغير الاختيار بتغير البلد، فاستشر طبيب دواجن.
