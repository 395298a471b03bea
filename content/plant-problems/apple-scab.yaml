kind: disease
text:
  en:
    name: Apple scab
    signs: Velvety olive blotches make leaves fall early, and the fruit bears black scabs that crack.
    remedy: Rake up or mow the fallen leaves, where it overwinters, and prune for a quick-drying crown. Plant resistant varieties in rainy districts.
  es:
    name: Moteado del manzano
    signs: Manchas oliváceas aterciopeladas hacen caer las hojas, y el fruto muestra costras negras que se agrietan.
    remedy: Recoge o tritura las hojas caídas, donde inverna, y poda para que la copa seque rápido. En zonas lluviosas planta variedades resistentes.
  fr:
    name: Tavelure
    signs: Des taches olive veloutées font tomber les feuilles, et les fruits portent des croûtes noires qui se crevassent.
    remedy: Ramassez ou broyez les feuilles mortes où elle hiverne, et taillez pour que la ramure sèche vite. En région pluvieuse, plantez des variétés résistantes.
  de:
    name: Apfelschorf
    signs: Samtige olivgrüne Flecken lassen Blätter früh fallen, die Früchte tragen schwarzen, rissigen Schorf.
    remedy: Das Falllaub, in dem der Pilz überwintert, entfernen oder zermähen und die Krone luftig schneiden. In regenreichen Lagen resistente Sorten pflanzen.
  pt:
    name: Sarna da macieira
    signs: Manchas aveludadas cor de oliva derrubam as folhas, e o fruto ganha crostas pretas que racham.
    remedy: Recolha ou triture as folhas caídas, onde o fungo inverna, e pode para a copa secar rápido. Em regiões chuvosas plante variedades resistentes.
  it:
    name: Ticchiolatura
    signs: Macchie olivastre vellutate fanno cadere le foglie, e i frutti hanno croste nere che si spaccano.
    remedy: Raccogli o trincia le foglie cadute, dove sverna, e pota perché la chioma asciughi presto. Nelle zone piovose pianta varietà resistenti.
  tr:
    name: Elma karalekesi
    signs: Kadifemsi zeytin rengi lekeler yaprağı erken döker; meyvede çatlayan kara kabuklar oluşur.
    remedy: Mantarın kışladığı dökülmüş yaprakları toplayın veya parçalayın, tacı çabuk kuruyacak biçimde budayın. Yağışlı yörede dayanıklı çeşit dikin.
  ar:
    name: جرب التفاح
    signs: لطخ زيتونية مخملية تسقط الأوراق مبكرًا، وعلى الثمار قشور سوداء تتشقق.
    remedy: اجمع الأوراق المتساقطة التي يشتّي فيها أو افرمها، وقلّم ليجف التاج سريعًا. اغرس أصنافًا مقاومة في المناطق الماطرة.
